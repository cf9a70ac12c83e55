import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { BatchTarget } from '@/db/tables/import';
import { MASTER_TABLE_STYLES } from '@/features/masters/master-badge';
import type { IconComponent } from '@/ui/icon';
import type { TintName } from '@/ui/theme/colors';

export const TARGET_STYLES: Record<BatchTarget, { icon: IconComponent; tint: TintName }> = {
  ...MASTER_TABLE_STYLES,
  transactions: { icon: ReceiptText, tint: 'teal' },
  statement: { icon: Landmark, tint: 'slate' },
};
