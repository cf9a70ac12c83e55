import type { CategoryInput } from '@/core/masters/categories';
import type { PersonInput } from '@/core/masters/people';

const INCOME = { appliesTo: 'income' } as const;
const OTHER_INCOME = { appliesTo: 'income', isOperating: false } as const;
const EXPENSE = { appliesTo: 'expense' } as const;
const FARM_INPUT = { appliesTo: 'expense', isFarmInput: true } as const;

export const CATEGORY_INPUTS = {
  vegetableSales: { ...INCOME, name: 'Vegetable sales', icon: 'carrot', colour: 'green' },
  cropSales: { ...INCOME, name: 'Crop sales', icon: 'wheat', colour: 'amber' },
  milkSales: { ...INCOME, name: 'Milk sales', icon: 'milk', colour: 'blue' },
  interest: { ...INCOME, name: 'Interest', icon: 'percent', colour: 'teal' },
  loanReceived: { ...OTHER_INCOME, name: 'Loan received', icon: 'landmark', colour: 'slate' },
  seeds: { ...FARM_INPUT, name: 'Seeds', icon: 'sprout', colour: 'green' },
  compost: { ...FARM_INPUT, name: 'Compost', icon: 'leaf', colour: 'teal' },
  pestControl: { ...FARM_INPUT, name: 'Pest control', icon: 'bug', colour: 'rose' },
  cattleFeed: { ...EXPENSE, name: 'Cattle feed', icon: 'wheat', colour: 'amber' },
  fuel: { ...EXPENSE, name: 'Fuel', icon: 'fuel', colour: 'clay' },
  repairs: { ...EXPENSE, name: 'Repairs', icon: 'wrench', colour: 'blue' },
  transport: { ...EXPENSE, name: 'Transport', icon: 'truck', colour: 'slate' },
  electricity: { ...EXPENSE, name: 'Electricity', icon: 'zap', colour: 'amber' },
  refreshments: { ...EXPENSE, name: 'Refreshments', icon: 'coffee', colour: 'rose' },
  loanRepaid: { ...EXPENSE, name: 'Loan repaid', icon: 'landmark', colour: 'slate', isOperating: false },
  equipment: { appliesTo: 'investment', name: 'Equipment', icon: 'tractor', colour: 'violet' },
} satisfies Record<string, CategoryInput>;

export const PARTY_INPUTS = {
  puneMarket: { name: 'Pune Market', isCustomer: true, phone: '98220 11223' },
  greenBasket: { name: 'Green Basket Stores', isCustomer: true },
  dairy: { name: 'Shivneri Dairy', isCustomer: true, isSupplier: true },
  sahyadriAgro: { name: 'Sahyadri Agro', isSupplier: true, phone: '98500 44556' },
  patilFuels: { name: 'Patil Fuels', isSupplier: true },
  compostSupplier: { name: 'रमेश खाद भंडार', isSupplier: true },
  mechanic: { name: 'Suresh Kadam', disambiguationLabel: 'Wadgaon', isSupplier: true },
  driver: { name: 'Suresh Kadam', disambiguationLabel: 'Shirur', isSupplier: true },
  districtBank: { name: 'District Bank', isOther: true },
} satisfies Record<string, PersonInput>;
