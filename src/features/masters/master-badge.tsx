import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Landmark from 'lucide-react-native/icons/landmark';
import Shapes from 'lucide-react-native/icons/shapes';
import Tractor from 'lucide-react-native/icons/tractor';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';

import type { AccountKind, MasterTable, MasterTables } from '@/db/tables/masters';
import { CategoryBadge } from '@/ui/category-badge';
import type { IconComponent } from '@/ui/icon';
import { Avatar, IconBadge } from '@/ui/icon-badge';
import type { TintName } from '@/ui/theme/colors';

type BadgeStyle = { icon: IconComponent; tint: TintName };

const ACCOUNT_KIND_STYLES: Record<AccountKind, BadgeStyle> = {
  cash: { icon: Banknote, tint: 'green' },
  bank: { icon: Landmark, tint: 'blue' },
  wallet: { icon: Wallet, tint: 'violet' },
  card: { icon: CreditCard, tint: 'rose' },
};

export const MASTER_TABLE_STYLES: Record<MasterTable, BadgeStyle> = {
  accounts: ACCOUNT_KIND_STYLES.bank,
  categories: { icon: Shapes, tint: 'clay' },
  subcategories: { icon: Shapes, tint: 'clay' },
  people: { icon: Users, tint: 'violet' },
  zones: { icon: LandPlot, tint: 'green' },
  costCentres: { icon: Wheat, tint: 'amber' },
  assets: { icon: Tractor, tint: 'teal' },
};

export function AccountBadge({ kind, size }: { kind: AccountKind; size?: number }): ReactNode {
  return <IconBadge {...ACCOUNT_KIND_STYLES[kind]} size={size} />;
}

type MasterBadgeProps = { table: MasterTable; record: MasterTables[MasterTable]; size?: number };

export function MasterBadge({ table, record, size }: MasterBadgeProps): ReactNode {
  if ('kind' in record) return <AccountBadge kind={record.kind} size={size} />;
  if ('appliesTo' in record) return <CategoryBadge icon={record.icon} colour={record.colour} size={size} />;
  if ('isWorker' in record) return <Avatar name={record.name} size={size} />;
  return <IconBadge {...MASTER_TABLE_STYLES[table]} size={size} />;
}
