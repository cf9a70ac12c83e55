import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ensureAssetSaleCategory } from '@/core/masters/asset-sale-category';
import type { Asset } from '@/db/tables/masters';
import { useCommand } from '@/features/common/use-command';
import { LANGUAGES } from '@/i18n/language';

function getEditorHref(asset: Asset, params: Record<string, string | number | null>): Href {
  const entries = Object.entries({ assetId: asset.id, zoneId: asset.zoneId, ...params });
  return {
    pathname: '/transactions/edit',
    params: Object.fromEntries(entries.filter(([, value]) => value !== null)),
  };
}

/** The transaction editor, prefilled with the investment that pays for `asset`. */
export function getPurchaseHref(asset: Asset): Href {
  return getEditorHref(asset, { type: 'investment', amount: asset.cost, date: asset.purchaseDate });
}

/** Returns a function that calls `navigate` with the editor of the non-operating income from a disposed asset. */
export function useOpenSaleEditor(navigate: (href: Href) => void): (asset: Asset) => Promise<void> {
  const { t } = useTranslation();
  const { run: ensureCategory } = useCommand(ensureAssetSaleCategory);
  return async (asset) => {
    // The category may have been created while the app was in another language.
    const allNames = LANGUAGES.map((lng) => t('masters.asset.saleCategoryName', { lng }));
    const result = await ensureCategory([t('masters.asset.saleCategoryName'), ...allNames]);
    if (!result) return;
    const categoryId = result.ok ? result.value : null;
    navigate(getEditorHref(asset, { type: 'income', date: asset.disposedDate, categoryId }));
  };
}
