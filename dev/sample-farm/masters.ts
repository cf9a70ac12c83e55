import { addDays } from '@/core/common/calendar-date';
import { unwrapResult } from '@/core/common/result';
import { completeFirstRun } from '@/core/ledger/complete-first-run';
import { saveAccount } from '@/core/masters/accounts';
import { saveAsset } from '@/core/masters/assets';
import { saveCategory, saveSubcategory } from '@/core/masters/categories';
import { saveCostCentre } from '@/core/masters/cost-centres';
import { archiveMaster } from '@/core/masters/master-lifecycle';
import { savePerson } from '@/core/masters/people';
import { saveZone } from '@/core/masters/zones';
import { firstRun } from '@/i18n/en/first-run';

import { CATEGORY_INPUTS, PARTY_INPUTS } from './master-inputs';
import { type SampleContext, saveNamedRecords } from './sample-context';

/** The ids of the sample masters. */
export interface SampleMasters {
  accounts: Record<'cash' | 'bank' | 'wallet' | 'postOffice', string>;
  categories: Record<keyof typeof CATEGORY_INPUTS, string>;
  subcategories: Record<'diesel' | 'petrol' | 'dripLine', string>;
  costCentres: Record<'vegetables' | 'turmeric' | 'dairy', string>;
  zones: Record<'north' | 'river' | 'shed', string>;
  parties: Record<keyof typeof PARTY_INPUTS, string>;
  assets: Record<'pump' | 'tiller' | 'sprayer', string>;
}

async function createOrganisationAndAccounts(context: SampleContext): Promise<SampleMasters['accounts']> {
  const openingDate = context.startDate;
  const { defaultAccountId } = unwrapResult(
    await completeFirstRun(context, {
      name: context.getName('Green Valley Farm'),
      address: 'Wadgaon, Pune district',
      accounts: [{ name: context.getName('Cash'), kind: 'cash', openingBalance: 45_000_00, openingDate }],
      starterCategories: [],
      systemCategoryNames: firstRun.systemCategories,
    }),
  );
  if (defaultAccountId === null) throw new Error('completeFirstRun returned no defaultAccountId');
  const otherAccounts = await saveNamedRecords(context, saveAccount, {
    bank: { name: 'SBI current', kind: 'bank', openingBalance: context.getAmount(2_40_000_00), openingDate },
    wallet: { name: 'UPI wallet', kind: 'wallet', openingBalance: 12_000_00, openingDate },
    postOffice: { name: 'Post office savings', kind: 'bank', openingBalance: 2_350_00, openingDate },
  });
  unwrapResult(await archiveMaster(context, { table: 'accounts', id: otherAccounts.postOffice }));
  return { cash: defaultAccountId, ...otherAccounts };
}

export async function createSampleMasters(context: SampleContext): Promise<SampleMasters> {
  const accounts = await createOrganisationAndAccounts(context);
  const categories = await saveNamedRecords(context, saveCategory, CATEGORY_INPUTS);
  const parties = await saveNamedRecords(context, savePerson, PARTY_INPUTS);
  const subcategories = await saveNamedRecords(context, saveSubcategory, {
    diesel: { name: 'Diesel', categoryId: categories.fuel },
    petrol: { name: 'Petrol', categoryId: categories.fuel },
    dripLine: { name: 'Drip line', categoryId: categories.repairs },
  });
  const costCentres = await saveNamedRecords(context, saveCostCentre, {
    vegetables: { name: 'Vegetables', code: 'VEG' },
    turmeric: { name: 'Turmeric', code: 'TUR' },
    dairy: { name: 'Dairy', code: 'DAI' },
  });
  const zones = await saveNamedRecords(context, saveZone, {
    north: { name: 'North field', acreHundredths: 450, currentCostCentreId: costCentres.vegetables },
    river: { name: 'River field', acreHundredths: 600, currentCostCentreId: costCentres.turmeric },
    shed: { name: 'Cattle shed', currentCostCentreId: costCentres.dairy },
  });
  const assets = await saveNamedRecords(context, saveAsset, {
    pump: {
      name: '5 HP pump',
      tag: 'P-01',
      cost: 45_000_00,
      purchaseDate: context.getDateBefore(40),
      zoneId: zones.river,
    },
    tiller: {
      name: 'Power tiller',
      tag: 'T-01',
      cost: context.getAmount(1_65_000_00),
      purchaseDate: addDays(context.startDate, -400),
    },
    sprayer: {
      name: 'Knapsack sprayer',
      tag: 'S-01',
      cost: 3_800_00,
      purchaseDate: context.startDate,
      status: 'idle',
    },
  });
  return { accounts, categories, subcategories, costCentres, zones, parties, assets };
}
