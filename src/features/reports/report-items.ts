import type { Report, ReportRow, ReportSection } from '@/core/reports/report';
import { getRowPosition, type RowPosition } from '@/ui/card';

export type RowItem = {
  type: ReportSection['layout'] | 'nested' | 'total';
  section: ReportSection;
  row: ReportRow;
  position: RowPosition;
  /** The length of the row's bar in a ranking, from 0 to 1. */
  fraction: number;
};

export type ReportItem = RowItem | { type: 'header'; section: ReportSection };

function createSectionItems(section: ReportSection, maxRowCount: number): ReportItem[] {
  const { layout, columns, rows, total } = section;
  const valueKey = columns.find(({ role }) => role === 'value')?.key ?? 'amount';
  const getMagnitude = ({ cells }: ReportRow): number => Math.abs(Number(cells[valueKey] ?? 0));
  const isRanking = layout === 'ranking';
  const maximum = isRanking ? rows.reduce((largest, row) => Math.max(largest, getMagnitude(row)), 0) : 0;
  // A ranking shows its total in its header.
  const hasTotalRow = total !== undefined && layout === 'list';
  const rowCount = rows.length + (hasTotalRow ? 1 : 0);

  function createItem(type: RowItem['type'], row: ReportRow, index: number): RowItem {
    return {
      type,
      section,
      row,
      position: getRowPosition(index, rowCount),
      fraction: isRanking ? getMagnitude(row) / maximum : 0,
    };
  }
  return [
    { type: 'header', section },
    ...rows
      .slice(0, maxRowCount)
      .map((row, index) => createItem(row.parentTitle === undefined ? layout : 'nested', row, index)),
    ...(hasTotalRow && rows.length <= maxRowCount ? [createItem('total', total, rows.length)] : []),
  ];
}

/** Flattens the first `maxRowCount` rows of `report`, with their sections, into the items of one virtualised list. */
export function createReportItems({ sections }: Report, maxRowCount: number): ReportItem[] {
  let remainingRowCount = maxRowCount;
  return sections.flatMap((section) => {
    const items = remainingRowCount > 0 ? createSectionItems(section, remainingRowCount) : [];
    remainingRowCount -= section.rows.length;
    return items;
  });
}
