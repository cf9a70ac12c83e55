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

/** A phrase of up to this many characters, such as `6 on leave`, stays on one line. */
const MAX_UNBROKEN_LENGTH = 18;
const NO_BREAK_SPACE = '\u00A0';

function formatCaptionValue(locale: ReportLocale, { key, type }: ReportColumn, { cells }: ReportRow): string {
  const cell = cells[key];
  if (type === 'percent' && cell === 0) return '<1%';
  if (type !== 'money') return formatValue(locale, type, cell);
  // An overpayment is a negative cost, and its phrase already gives the direction.
  const amount = key === 'overpayments' ? -Number(cell) : Number(cell);
  const isUnitPrice = Boolean(cells.unit);
  return formatMoney(amount, locale.currency, { omitsZeroFraction: !isUnitPrice });
}

function formatCaptionPart(locale: ReportLocale, column: ReportColumn, row: ReportRow): string {
  const value = formatCaptionValue(locale, column, row);
  if (!column.phrase) return value;
  const params = { value, count: Number(value), unit: row.cells.unit ?? '' };
  const text = locale.translate(`phrases.${column.phrase}`, params).trim();
  return text.length <= MAX_UNBROKEN_LENGTH ? text.replaceAll(' ', NO_BREAK_SPACE) : text;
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
    caption: captionParts.join(`${NO_BREAK_SPACE}· `),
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
