/** A run of rows or columns; `end` is the first one past it. */
export type Span = { start: number; end: number };

export const sizeOf = ({ start, end }: Span) => end - start;

export const centreOf = ({ start, end }: Span) => (start + end) / 2;

/** The runs of neighbouring flags that are set. */
export function spansOf(flags: boolean[]): Span[] {
  const spans: Span[] = [];
  flags.forEach((flag, index) => {
    if (!flag) return;
    const last = spans.at(-1);
    if (last?.end === index) last.end += 1;
    else spans.push({ start: index, end: index + 1 });
  });
  return spans;
}
