import type { AppContext } from '../src/context';
import { editBooth, getBooth } from '../src/services/booths';
import { editCard, getCard } from '../src/services/cards';
import { saveUpload } from '../src/services/media';
import type { Caller } from '../src/services/teamWrite';
import { drawDashboard, drawLogo, drawRobotArm, writeBrochure } from './demoFiles';

async function publishCard(context: AppContext, owner: Caller) {
  const { version } = await getCard(context, owner);
  await editCard(context, owner, {
    version,
    title: 'Head of Sales, Europe',
    phone: '+442079460018',
    website: 'https://www.example.com',
    published: true,
  });
}

async function publishBooth(context: AppContext, owner: Caller) {
  const upload = async (bytes: Buffer) => (await saveUpload(context, owner, bytes)).url;
  const brochure = async (title: string) => {
    const pdf = writeBrochure(title);
    return { title, pdf_url: await upload(pdf), size_bytes: pdf.length };
  };
  const { version } = await getBooth(context, owner);
  await editBooth(context, owner, {
    version,
    description:
      'Packing and palletising robots for mid-sized factories, running within a week.\nFind us in Hall 6, stand C24.',
    logo_url: await upload(await drawLogo()),
    sections: [
      {
        type: 'product',
        title: 'Arc 12 picking arm',
        text: 'Lifts 12 kg, 40 times a minute, and works beside people without a cage.',
        image_url: await upload(await drawRobotArm()),
      },
      {
        type: 'product',
        title: 'Linewatch',
        text: 'Live output and downtime for every line, on any screen.',
        image_url: await upload(await drawDashboard()),
      },
      {
        type: 'service',
        title: 'One-day line audit',
        text: 'An engineer times your line and leaves you a costed plan.',
        image_url: null,
      },
      {
        type: 'portfolio',
        title: 'A dairy in Groningen',
        text: 'Four arms took over the night shift, and output rose by a third.',
        image_url: null,
      },
    ],
    brochures: [await brochure('Product catalogue'), await brochure('Arc 12 data sheet')],
    published: true,
  });
}

/** Publishes the demo team's booth page and its owner's card. The others' cards stay drafts. */
export async function seedDemoPages(context: AppContext, owner: Caller): Promise<void> {
  await publishCard(context, owner);
  await publishBooth(context, owner);
}
