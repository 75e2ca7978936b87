import { use, type Context } from 'react';

/** The value of a context whose provider must be above the calling component. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This hook is used outside its provider.');
  return value;
}
