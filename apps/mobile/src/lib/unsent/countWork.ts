import { plural } from '../plural';

/** "3 changes and 1 scan". Empty when there are none. */
export function countWork(changes: number, scans: number): string {
  const counts = [changes && plural(changes, 'change'), scans && plural(scans, 'scan')];
  return counts.filter(Boolean).join(' and ');
}
