import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';

const labelsSchema = z.array(z.object({ file: z.string(), region: z.string().nullish() }));

/** The images that a labels.json lists. Nothing of a label but its file and region is taken. */
export function listLabelledCards(labelsPath: string) {
  const labels = labelsSchema.parse(JSON.parse(readFileSync(labelsPath, 'utf8')));
  return labels.map(({ file, region }) => ({
    file,
    path: resolve(dirname(labelsPath), file),
    region: region ?? undefined,
  }));
}
