export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16, card: 14 } as const;

export const RADIUS = { badge: 6, icon: 12, control: 14, card: 16, hero: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Upper limit of the system font scale for labels that share one line with fixed-size siblings. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
