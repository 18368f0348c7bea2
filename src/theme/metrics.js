export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  gutter: 16,
  lg: 20,
  xl: 24,
};

export const radii = {
  control: 12,
  tile: 14,
  card: 18,
  dialog: 20,
  hero: 22,
  sheet: 24,
  pill: 999,
};

export const shadows = {
  card: '0 2px 10px rgba(15, 23, 42, 0.05)',
  floating: '0 10px 24px rgba(15, 23, 42, 0.16)',
};

export const MIN_TOUCH_SIZE = 44;
