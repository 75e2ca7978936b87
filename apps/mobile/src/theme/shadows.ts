/** Values for `boxShadow`. */
export const shadows = {
  low: '0 1px 3px rgba(10, 22, 24, 0.14)',
  high: '0 6px 20px rgba(10, 22, 24, 0.24)',
} as const;
