import { formatMoney, type Money } from '@/core/common/money';
import { formatValue } from '@/core/reports/render/format-value';
import type { ColumnRole, ReportColumn, ReportFigure, ReportRow } from '@/core/reports/report';
import type { ReportLocale } from '@/core/reports/report-locale';

/** The cells of a row, arranged by the roles of their columns. */
export type RowDescription = {
  title: string;
  caption: string;
  /** Money, or the text of a count such as `6 days`. */
  value: Money | string | undefined;
  isSigned: boolean;
  balance: Money | undefined;
  figures: ReportFigure[];
};

function formatCaptionPart(
  locale: ReportLocale,
  { key, type, phrase }: ReportColumn,
  { cells }: ReportRow,
): string {
  // An overpayment is stored as a negative cost, and its phrase already gives the direction.
  const cell = key === 'overpayments' ? -Number(cells[key]) : cells[key];
  const isMoney = type === 'money' && typeof cell === 'number';
  const value = isMoney
    ? formatMoney(cell, locale.currency, { omitsZeroFraction: !cells.unit })
    : formatValue(locale, type, cell);
  if (!phrase) return cell === 0 && type === 'percent' ? '<1%' : value;
  return locale
    .translate(`phrases.${phrase}`, { value, count: Number(value), unit: cells.unit ?? '' })
    .trim();
}

export function describeRow(locale: ReportLocale, columns: ReportColumn[], row: ReportRow): RowDescription {
  const { cells } = row;
  const listFilledColumns = (...roles: ColumnRole[]): ReportColumn[] =>
    columns.filter(({ key, role }) => roles.includes(role) && (cells[key] ?? '') !== '');
  const getNumber = ({ key }: ReportColumn): number => Number(cells[key]);

  const [titleColumn] = listFilledColumns('title');
  const [balanceColumn] = listFilledColumns('balance');
  const valueColumns = listFilledColumns('value', 'inflow', 'outflow');
  const [valueColumn] = valueColumns;
  const netValue = valueColumns.reduce(
    (net, column) => net + (column.role === 'outflow' ? -1 : 1) * getNumber(column),
    0,
  );
  const captionParts = listFilledColumns('caption')
    .filter(({ key, phrase }) => !phrase || cells[key] !== 0)
    .map((column) => formatCaptionPart(locale, column, row));

  return {
    title: titleColumn ? String(cells[titleColumn.key]) : '',
    caption: captionParts.join(' · '),
    value:
      valueColumn &&
      (valueColumn.key === 'daysWorked'
        ? formatCaptionPart(locale, { ...valueColumn, phrase: 'daysWorked' }, row)
        : netValue),
    isSigned: valueColumn?.role === 'inflow',
    balance: balanceColumn && getNumber(balanceColumn),
    figures: listFilledColumns('figure').map((column) => ({
      label: column.label,
      type: column.type,
      value: getNumber(column),
      target: row.cellTargets?.[column.key],
    })),
  };
}
