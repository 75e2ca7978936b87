import type { ReadValue } from '@cardhaul/domain';
import { readFields } from '../../src/reader/fields/readFields';
import type { TextLine } from '../../src/reader/textLine';

type Print = { text: string; size?: number; unsureOf?: string };

/** One row of a card: a line, or a list of lines side by side. An empty row leaves a gap. */
type Row = string | Print | (string | Print)[];

const HEIGHT = 24;
const COLUMN_WIDTH = 900;

export const large = (text: string): Print => ({ text, size: 1.3 });
export const huge = (text: string): Print => ({ text, size: 2 });

/** A line in which the recogniser hesitated over some characters. */
export const blurred = (text: string, unsureOf: string): Print => ({ text, unsureOf });

export function lineAt(x: number, y: number, { text, size = 1, unsureOf = '' }: Print): TextLine {
  const blurAt = text.indexOf(unsureOf);
  const characterScores = Array(text.length)
    .fill(0.98)
    .fill(0.4, blurAt, blurAt + unsureOf.length);
  const height = HEIGHT * size;
  const width = 0.65 * height * text.length;
  return { text, score: 0.98, characterScores, x, y, width, height, vertical: false };
}

export function typeset(rows: Row[]): TextLine[] {
  const lines: TextLine[] = [];
  let y = 0;
  for (const row of rows) {
    const prints = [row]
      .flat()
      .map((print) => (typeof print === 'string' ? { text: print } : print));
    const rowLines = prints.map((print, column) => lineAt(column * COLUMN_WIDTH, y, print));
    lines.push(...rowLines.filter(({ text }) => text !== ''));
    y += row === '' ? 4 * HEIGHT : HEIGHT + Math.max(...rowLines.map(({ height }) => height));
  }
  return lines;
}

export const read = (rows: Row[], region = 'US') => readFields([typeset(rows)], { region });

export const fieldsOf = (rows: Row[], region?: string) => read(rows, region).fields;

export const valuesOf = (values: ReadValue[]) => values.map(({ value }) => value);
