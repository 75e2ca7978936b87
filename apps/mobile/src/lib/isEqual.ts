import { replaceEqualDeep } from '@tanstack/react-query';

/** Whether two plain values hold the same, however deep. */
export const isEqual = (first: unknown, second: unknown) =>
  replaceEqualDeep(first, second) === first;
