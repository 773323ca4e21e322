export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radii = { chip: 10, button: 14, card: 16, sheet: 24, pill: 999 };

/** Minimum control sizes in points. `large` is for controls used with a glove on. */
export const touchTarget = { regular: 48, large: 56 };

export const ANIMATION_DURATION_MS = 200;
