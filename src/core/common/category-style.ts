export const CATEGORY_COLOURS = [
  'green',
  'amber',
  'blue',
  'clay',
  'violet',
  'teal',
  'rose',
  'slate',
] as const;

/** Lucide icon names. */
export const CATEGORY_ICONS = [
  'tag',
  'sprout',
  'leaf',
  'wheat',
  'carrot',
  'apple',
  'milk',
  'egg',
  'trees',
  'droplets',
  'bug',
  'fuel',
  'zap',
  'wrench',
  'tractor',
  'truck',
  'package',
  'warehouse',
  'coffee',
  'users',
  'hand-coins',
  'landmark',
  'percent',
  'piggy-bank',
  'badge-check',
  'shield',
  'receipt',
  'scale',
] as const;

export type CategoryColour = (typeof CATEGORY_COLOURS)[number];
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];
