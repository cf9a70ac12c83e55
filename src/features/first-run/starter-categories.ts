import type { CategoryInput } from '@/core/masters/categories';
import type { firstRun } from '@/i18n/en/first-run';

export type StarterCategoryKey = keyof typeof firstRun.starterCategories;

export const STARTER_CATEGORIES: Record<StarterCategoryKey, CategoryInput> = {
  seeds: { appliesTo: 'expense', icon: 'sprout', colour: 'green', isFarmInput: true },
  compost: { appliesTo: 'expense', icon: 'leaf', colour: 'teal', isFarmInput: true },
  pestControl: { appliesTo: 'expense', icon: 'bug', colour: 'rose', isFarmInput: true },
  feed: { appliesTo: 'expense', icon: 'wheat', colour: 'amber', isFarmInput: true },
  fuel: { appliesTo: 'expense', icon: 'fuel', colour: 'clay' },
  electricity: { appliesTo: 'expense', icon: 'zap', colour: 'amber' },
  repairs: { appliesTo: 'expense', icon: 'wrench', colour: 'blue' },
  machineHire: { appliesTo: 'expense', icon: 'tractor', colour: 'clay' },
  transport: { appliesTo: 'expense', icon: 'truck', colour: 'blue' },
  packing: { appliesTo: 'expense', icon: 'package', colour: 'amber' },
  certification: { appliesTo: 'expense', icon: 'badge-check', colour: 'teal' },
  interest: { appliesTo: 'expense', icon: 'percent', colour: 'rose' },
  loanRepaid: { appliesTo: 'expense', icon: 'landmark', colour: 'slate', isOperating: false },
  drawings: { appliesTo: 'expense', icon: 'piggy-bank', colour: 'slate', isOperating: false },
  vegetableSales: { appliesTo: 'income', icon: 'carrot', colour: 'green' },
  grainSales: { appliesTo: 'income', icon: 'wheat', colour: 'amber' },
  fruitSales: { appliesTo: 'income', icon: 'apple', colour: 'rose' },
  milkSales: { appliesTo: 'income', icon: 'milk', colour: 'blue' },
  subsidy: { appliesTo: 'income', icon: 'receipt', colour: 'teal' },
  loanReceived: { appliesTo: 'income', icon: 'landmark', colour: 'slate', isOperating: false },
  capital: { appliesTo: 'income', icon: 'piggy-bank', colour: 'slate', isOperating: false },
  equipment: { appliesTo: 'investment', icon: 'tractor', colour: 'teal' },
  irrigation: { appliesTo: 'investment', icon: 'droplets', colour: 'blue' },
  buildings: { appliesTo: 'investment', icon: 'warehouse', colour: 'clay' },
};

export const STARTER_CATEGORY_KEYS = Object.keys(STARTER_CATEGORIES) as StarterCategoryKey[];
