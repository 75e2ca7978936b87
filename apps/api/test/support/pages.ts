import sharp from 'sharp';

export const pdfOfSize = (bytes) => Buffer.from('%PDF-1.4\n'.padEnd(bytes));

export const largePicture = () =>
  sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

export const uploaded = async (person, bytes) =>
  (await person.upload(await bytes).expect(201)).body.url;

/** Edits the latest version of `/card` or `/booth`, and gives the whole answer. */
export async function editPage(person, path, changes) {
  const { version } = (await person.get(path)).body;
  return person.patch(path, { version, ...changes });
}

/** Gives the page, with the `path` that the public opens. */
export async function publishPage(person, path, changes = {}) {
  const { body } = await editPage(person, path, { ...changes, published: true });
  if (body.error) throw new Error(body.error.message);
  return { ...body, path: new URL(body.link).pathname };
}

export async function publishFullBooth(owner, brochure = pdfOfSize(2000)) {
  const picture = await uploaded(owner, largePicture());
  return publishPage(owner, '/booth', {
    description: 'Anvils since 1949.',
    logo_url: picture,
    sections: [
      { type: 'service', title: 'Anvil repair' },
      { type: 'product', title: 'Travel anvil', text: 'Only 40 kg.', image_url: picture },
    ],
    brochures: [{ title: 'Price list', pdf_url: await uploaded(owner, brochure) }],
  });
}
