import { readFile } from 'node:fs/promises';
import { ReaderError, type CardToRead, type Reader } from '../src/reader';
import { listLabelledCards } from './labelledCards';
import { startSourceReader } from './sourceReader';

/** Prints one `{file, ms, fields}` line for each image that the labels file lists. */
async function readCards(labelsPath: string | undefined) {
  if (!labelsPath) throw new Error('Usage: npm run -s read-cards -- FOLDER/labels.json');
  const cards = listLabelledCards(labelsPath);
  const reader = startSourceReader();
  try {
    for (const { file, path, region } of cards) {
      const front = await readFile(path);
      const start = performance.now();
      const fields = await fieldsOrNone(reader, file, { front, region });
      console.log(JSON.stringify({ file, ms: Math.round(performance.now() - start), fields }));
    }
  } finally {
    await reader.close();
  }
}

async function fieldsOrNone(reader: Reader, file: string, card: CardToRead) {
  try {
    return (await reader.read(card)).fields;
  } catch (error) {
    if (!(error instanceof ReaderError)) throw error;
    console.error(`${file}: ${error.message}`, error.cause ?? '');
    return { emails: [], phones: [], websites: [] };
  }
}

readCards(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
