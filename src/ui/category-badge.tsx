import Apple from 'lucide-react-native/icons/apple';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bug from 'lucide-react-native/icons/bug';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplets from 'lucide-react-native/icons/droplets';
import Egg from 'lucide-react-native/icons/egg';
import Fuel from 'lucide-react-native/icons/fuel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Receipt from 'lucide-react-native/icons/receipt';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import Tractor from 'lucide-react-native/icons/tractor';
import Trees from 'lucide-react-native/icons/trees';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wheat from 'lucide-react-native/icons/wheat';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { CATEGORY_COLOURS, type CategoryIcon } from '@/core/common/category-style';

import type { IconComponent } from './icon';
import { IconBadge } from './icon-badge';
import type { TintName } from './theme/colors';

const ICONS_BY_NAME: Partial<Record<string, IconComponent>> = {
  tag: Tag,
  sprout: Sprout,
  leaf: Leaf,
  wheat: Wheat,
  carrot: Carrot,
  apple: Apple,
  milk: Milk,
  egg: Egg,
  trees: Trees,
  droplets: Droplets,
  bug: Bug,
  fuel: Fuel,
  zap: Zap,
  wrench: Wrench,
  tractor: Tractor,
  truck: Truck,
  package: Package,
  warehouse: Warehouse,
  coffee: Coffee,
  users: Users,
  'hand-coins': HandCoins,
  landmark: Landmark,
  percent: Percent,
  'piggy-bank': PiggyBank,
  'badge-check': BadgeCheck,
  shield: Shield,
  receipt: Receipt,
  scale: Scale,
} satisfies Record<CategoryIcon, IconComponent>;

// The database stores both names as text, and a row without a category has neither.

export function getCategoryIcon(iconName?: string | null): IconComponent {
  return ICONS_BY_NAME[iconName ?? ''] ?? Tag;
}

export function getCategoryTint(colourName?: string | null): TintName {
  return CATEGORY_COLOURS.find((name) => name === colourName) ?? 'slate';
}

type CategoryBadgeProps = { icon?: string | null; colour?: string | null; size?: number };

export function CategoryBadge({ icon, colour, size }: CategoryBadgeProps): ReactNode {
  return <IconBadge icon={getCategoryIcon(icon)} tint={getCategoryTint(colour)} size={size} />;
}
