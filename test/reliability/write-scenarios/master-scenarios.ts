import { unwrapResult } from '@/core/common/result';
import { completeFirstRun } from '@/core/ledger/complete-first-run';
import { saveAccount } from '@/core/masters/accounts';
import { ensureAssetSaleCategory } from '@/core/masters/asset-sale-category';
import { saveAsset } from '@/core/masters/assets';
import { saveCategory, saveSubcategory } from '@/core/masters/categories';
import { saveCostCentre } from '@/core/masters/cost-centres';
import { archiveMaster, deleteMaster, unarchiveMaster } from '@/core/masters/master-lifecycle';
import { savePerson } from '@/core/masters/people';
import { saveZone } from '@/core/masters/zones';
import { updateOrganisation } from '@/core/settings/organisation';
import { insertAccount, insertCategory, insertSubcategory, insertZone } from '@test/support/factories';
import { SYSTEM_CATEGORY_NAMES } from '@test/support/test-context';

import type { WriteScenario } from './scenario';

const BANK = { name: 'Bank', kind: 'bank', openingBalance: 0, openingDate: '2026-01-01' };
const SEEDS = { name: 'Seeds', appliesTo: 'expense' };

export const MASTER_SCENARIOS: WriteScenario[] = [
  {
    command: completeFirstRun,
    isBeforeFirstRun: true,
    prepareInput: () => ({
      name: 'Farm',
      accounts: [BANK],
      starterCategories: [SEEDS],
      systemCategoryNames: SYSTEM_CATEGORY_NAMES,
    }),
  },
  { command: updateOrganisation, prepareInput: () => ({ name: 'Hill Farm' }) },
  { command: saveAccount, variant: 'create', prepareInput: () => BANK },
  { command: saveAccount, variant: 'edit', prepareInput: ({ cash }) => ({ ...cash, openingBalance: 1_00 }) },
  { command: saveCategory, prepareInput: () => SEEDS },
  {
    command: saveSubcategory,
    prepareInput: async (context) => ({ name: 'Onion', categoryId: (await insertCategory(context)).id }),
  },
  { command: ensureAssetSaleCategory, prepareInput: () => ['Asset sales'] },
  { command: saveCostCentre, prepareInput: () => ({ name: 'Onion', code: 'ON' }) },
  { command: saveZone, prepareInput: () => ({ name: 'Hill' }) },
  { command: savePerson, prepareInput: () => ({ name: 'Sita', isSupplier: true }) },
  {
    command: saveAsset,
    prepareInput: () => ({ name: 'Pump', tag: 'P1', purchaseDate: '2026-01-01', cost: 1_000_00 }),
  },
  {
    command: archiveMaster,
    prepareInput: async (context) => ({ table: 'accounts', id: (await insertAccount(context)).id }),
  },
  {
    command: unarchiveMaster,
    async prepareInput(context) {
      const zone = { table: 'zones', id: (await insertZone(context)).id } as const;
      unwrapResult(await archiveMaster(context, zone));
      return zone;
    },
  },
  {
    command: deleteMaster,
    async prepareInput(context) {
      const { id } = await insertCategory(context);
      await insertSubcategory(context, { categoryId: id });
      return { table: 'categories', id };
    },
  },
];
