export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: number[]) => (values.length === 0 ? 0 : sum(values) / values.length);

/** The value that the given share of the values lie under. */
export function quantile(values: number[], share: number): number {
  return new Float32Array(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;
}

export function highest<Item>(items: Item[], measure: (item: Item) => number): Item | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.max(...measures))];
}

export const range = (length: number) => [...new Array<undefined>(length).keys()];

export const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);
