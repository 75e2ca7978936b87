export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  /** The height of a button or a field. */
  control: 50,
  addButton: 56,
  tabBar: 62,
} as const;
