import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';

import type { ColumnKey, ReportRow, ReportSection } from '@/core/reports/report';
import type { MasterTable } from '@/db/tables/masters';
import { AccountBadge, MASTER_TABLE_STYLES } from '@/features/masters/master-badge';
import { CategoryBadge, getCategoryTint } from '@/ui/category-badge';
import { Avatar, IconBadge } from '@/ui/icon-badge';
import type { TintName } from '@/ui/theme/colors';

const TABLES_BY_TITLE_KEY: Partial<Record<ColumnKey, MasterTable>> = {
  account: 'accounts',
  asset: 'assets',
  category: 'categories',
  costCentre: 'costCentres',
  crop: 'costCentres',
  worker: 'people',
  zone: 'zones',
};

/** The table of the records that the rows of `section` represent. */
function getRowTable({ columns }: ReportSection): MasterTable | undefined {
  const titleColumn = columns.find(({ role }) => role === 'title');
  return titleColumn && TABLES_BY_TITLE_KEY[titleColumn.key];
}

export function getRowTint(section: ReportSection, { colour }: ReportRow): TintName {
  const table = getRowTable(section);
  return table && !colour ? MASTER_TABLE_STYLES[table].tint : getCategoryTint(colour);
}

export function RowBadge({
  section,
  row,
  title,
}: {
  section: ReportSection;
  row: ReportRow;
  title: string;
}): ReactNode {
  if (row.icon) return <CategoryBadge icon={row.icon} colour={row.colour} />;
  if (row.accountKind) return <AccountBadge kind={row.accountKind} />;
  // Only a transfer is a transaction without a category.
  if (row.target?.type === 'transaction') return <IconBadge icon={ArrowLeftRight} />;
  const table = getRowTable(section);
  if (table === 'people') return <Avatar name={title} />;
  return table && <IconBadge {...MASTER_TABLE_STYLES[table]} />;
}
