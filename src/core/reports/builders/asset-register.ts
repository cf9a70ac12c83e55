import type { ReportContent, ReportRow, ReportSection } from '../report';
import type { ReportContext } from '../report-locale';
import { type ColumnRoles, createColumns, createFigure, createTotalRow, sumColumn } from '../report-parts';
import type { ReportRequest } from '../report-request';

const ASSET_ROLES: ColumnRoles = {
  tag: 'caption',
  asset: 'title',
  assetType: 'caption',
  zone: 'caption',
  purchaseDate: 'phrase',
};

/** Lists the assets that the farm held at the end of the range, and those that it disposed of within it. */
export async function buildAssetRegister(
  context: ReportContext,
  { range, filters: { zoneId } = {} }: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const assets = await context.database
    .selectFrom('assets')
    .leftJoin('zones', 'zones.id', 'assets.zoneId')
    .select(['assets.id', 'assets.name as asset', 'categoryText as assetType', 'zones.name as zone'])
    .select(['tag', 'purchaseDate', 'disposedDate', 'status', 'cost'])
    .where('purchaseDate', '<=', range.end)
    .where(({ eb, or }) => or([eb('disposedDate', 'is', null), eb('disposedDate', '>=', range.start)]))
    .$if(zoneId !== undefined, (query) => query.where('assets.zoneId', 'is', zoneId ?? null))
    .orderBy('purchaseDate')
    .orderBy('tagKey')
    .execute();

  const heldRows: ReportRow[] = [];
  const disposedRows: ReportRow[] = [];
  for (const { id, status, ...cells } of assets) {
    const isHeld = cells.disposedDate === null || cells.disposedDate > range.end;
    // An asset that was disposed of after the range has no known status for the end of the range.
    const statusLabel = status === 'disposed' ? null : locale.translate(`assetStatuses.${status}`);
    (isHeld ? heldRows : disposedRows).push({
      cells: { ...cells, status: statusLabel },
      target: { type: 'asset', id },
    });
  }

  function createSection(title: string, rows: ReportRow[], roles: ColumnRoles): ReportSection {
    const columns = createColumns(locale, { ...ASSET_ROLES, ...roles, cost: 'value' });
    return { title, layout: 'list', columns, rows, total: createTotalRow(locale, rows, 'asset', ['cost']) };
  }

  return {
    headline: createFigure(locale, 'heldCost', sumColumn(heldRows, 'cost')),
    figures: [createFigure(locale, 'assetCount', heldRows.length)],
    sections: [
      createSection(locale.translate('labels.assetsHeld'), heldRows, { status: 'caption' }),
      createSection(locale.translate('labels.assetsDisposed'), disposedRows, { disposedDate: 'phrase' }),
    ],
  };
}
