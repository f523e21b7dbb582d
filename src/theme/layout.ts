export const SPACING = { xxs: 2, xs: 4, s: 6, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const RADIUS = { sm: 10, md: 12, lg: 16, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const OPACITY = { pressed: 0.6, disabled: 0.4 };
