// Every route of the API: what each kind of caller gets, and a request that is right in all else.
import { randomUUID } from 'node:crypto';
import { mediaIdOf } from '@cardhaul/domain';
import { BRAND_ICON_PATH } from '../../src/pages/layout';
import { BLANK_PHOTO, cannedPhoto } from '../support/cannedPhoto';
import { editPage, publishFullBooth, publishPage, uploaded } from '../support/pages';
import { newEmail } from '../support/people';
import {
  addContact,
  addEvent,
  addField,
  addNote,
  addTag,
  addTask,
  pullOne,
  remove,
  uploadPhoto,
} from '../support/records';

const OK = 'OK';

// Callers are tried in this order, so that a route which ends the team is tried by its owner last.
const ANYONE = {
  signedOut: OK,
  removed: OK,
  otherOwner: OK,
  viewer: OK,
  member: OK,
  admin: OK,
  owner: OK,
};
const SIGNED_IN = { ...ANYONE, signedOut: 'UNAUTHENTICATED' };
const READERS = { ...SIGNED_IN, removed: 'REMOVED' };
const WRITERS = { ...READERS, viewer: 'READ_ONLY' };
const MANAGERS = { ...WRITERS, member: 'FORBIDDEN' };
const OWNER = { ...MANAGERS, admin: 'FORBIDDEN' };
const BUT_NO_OWNER = { otherOwner: 'CONFLICT', owner: 'CONFLICT' };
const WITHOUT_TEAM = {
  ...SIGNED_IN,
  ...BUT_NO_OWNER,
  viewer: 'CONFLICT',
  member: 'CONFLICT',
  admin: 'CONFLICT',
};

/** For a request that names one of our records. Any other is answered from the caller's own team. */
const ofOurs = (outcomes) => ({ ...outcomes, otherOwner: 'NOT_FOUND' });

/** Notes are changed by their authors, so whoever can write gets one of their own to change. */
const authorFor = (team, caller) =>
  [team.member, team.admin].find((person) => person === caller) ?? team.owner;

const COLLECTIONS = {
  contacts: { create: WRITERS, change: WRITERS, add: ({ owner }) => addContact(owner) },
  notes: {
    create: ofOurs(WRITERS),
    change: WRITERS,
    add: (team, caller) => addNote(authorFor(team, caller), team.contact),
  },
  tasks: {
    create: { ...WRITERS, otherOwner: 'INVALID' },
    change: WRITERS,
    add: ({ owner, contact }) => addTask(owner, contact),
  },
  tags: { create: WRITERS, change: MANAGERS, add: ({ owner }) => addTag(owner) },
  events: { create: MANAGERS, change: MANAGERS, add: ({ owner }) => addEvent(owner) },
  fields: { create: MANAGERS, change: MANAGERS, add: ({ owner }) => addField(owner) },
};

function collectionRoutes([name, { create, change, add }]) {
  const copy = async (team, caller) => ({
    body: { ...(await add(team, caller)), id: randomUUID() },
  });
  const existing = async (team, caller) => ({
    id: (await add(team, caller)).id,
    body: { version: 1 },
  });
  return [
    [`GET /${name}`, READERS],
    [`POST /${name}`, create, copy],
    [`PATCH /${name}/:id`, ofOurs(change), existing],
    [`DELETE /${name}/:id`, ofOurs(change), existing],
  ];
}

const sending = (body) => () => ({ body });

const editing = (path, changes) => (_team, caller) => ({
  send: () => editPage(caller, path, changes),
});

const publishedCard = async ({ owner }) =>
  publishPage(owner, '/card', { photo_url: await uploaded(owner, BLANK_PHOTO) });

async function publishedBooth({ owner }) {
  const { slug, logo_url } = await publishFullBooth(owner);
  return { slug, id: mediaIdOf(logo_url) };
}

async function publishedBrochure({ owner }) {
  const { slug, brochures } = await publishFullBooth(owner);
  return { slug, id: mediaIdOf(brochures[0].pdf_url) };
}

async function mailedCode({ owner, mailbox }) {
  const email = newEmail();
  await owner.post('/auth/code', { email });
  return { body: { email, code: mailbox.latestCodeFor(email) } };
}

async function ourViewer({ owner, viewer }) {
  const { version } = await pullOne(owner, 'members', viewer);
  return { id: viewer.id, body: { version, role: 'viewer' } };
}

const newReceipt = () => ({
  body: { store: 'app_store', token: `cardhaul_pro_monthly.${Date.now()}.${randomUUID()}` },
});

/**
 * Each row is the route, the outcomes and a function that prepares one caller's request. That gives
 * the path's parameters and a JSON `body`, or a `send` function of its own.
 */
export const ROUTE_TABLE = [
  ['GET /health', ANYONE],
  ['POST /auth/code', ANYONE, () => ({ body: { email: newEmail() } })],
  ['POST /auth/verify', ANYONE, mailedCode],
  ['DELETE /auth/session', SIGNED_IN],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, sending({ display_name: 'Sam' })],
  ['DELETE /me', { ...SIGNED_IN, ...BUT_NO_OWNER }],

  ['POST /teams', WITHOUT_TEAM, sending({ name: 'Apex' })],
  [
    'POST /teams/join',
    WITHOUT_TEAM,
    ({ otherTeam }) => ({ body: { invite_code: otherTeam.invite_code } }),
  ],
  ['PATCH /team', MANAGERS, sending({ name: 'Apex' })],
  ['DELETE /team', OWNER, sending({ name: 'Acme' })],
  ['POST /team/invite-code', MANAGERS],
  ['POST /team/transfer', ofOurs(OWNER), ({ admin }) => ({ body: { user_id: admin.id } })],
  ['POST /team/leave', { ...READERS, ...BUT_NO_OWNER }],
  ['GET /members', READERS],
  ['PATCH /members/:id', ofOurs(MANAGERS), ourViewer],
  ['DELETE /members/:id', ofOurs(MANAGERS), ourViewer],

  ['POST /media', WRITERS, (_team, caller) => ({ send: () => caller.upload(BLANK_PHOTO) })],
  ['GET /media/:id', ofOurs(READERS), ({ owner }) => uploadPhoto(owner)],
  ['GET /media/:id/thumbnail', ofOurs(READERS), ({ owner }) => uploadPhoto(owner)],
  [
    'POST /scans/:id/extract',
    WRITERS,
    (_team, caller) => ({ send: () => caller.extract(cannedPhoto({ company: 'Acme' })) }),
  ],

  ...Object.entries(COLLECTIONS).flatMap(collectionRoutes),
  [
    'POST /contacts/:id/merge',
    ofOurs(MANAGERS),
    async ({ owner, contact }) => ({
      id: (await addContact(owner)).id,
      body: { into: contact.id },
    }),
  ],
  [
    'POST /contacts/:id/restore',
    ofOurs(MANAGERS),
    ({ owner, contact }) => remove(owner, 'contacts', contact),
  ],

  ['GET /card', READERS],
  ['PATCH /card', WRITERS, editing('/card', { title: 'Buyer' })],
  ['GET /booth', READERS],
  ['PATCH /booth', MANAGERS, editing('/booth', { description: 'Robots' })],
  ['GET /plan', READERS],
  ['POST /plan/receipts', MANAGERS, newReceipt],

  ['GET /c/:slug', ANYONE, publishedCard],
  ['GET /c/:slug/contact.vcf', ANYONE, publishedCard],
  ['GET /c/:slug/photo.jpg', ANYONE, publishedCard],
  ['GET /b/:slug', ANYONE, publishedBooth],
  ['GET /b/:slug/contact.vcf', ANYONE, publishedBooth],
  ['GET /b/:slug/logo.jpg', ANYONE, publishedBooth],
  ['GET /b/:slug/preview.jpg', ANYONE, publishedBooth],
  ['GET /b/:slug/images/:id.jpg', ANYONE, publishedBooth],
  ['GET /b/:slug/brochures/:id.pdf', ANYONE, publishedBrochure],
  ['GET /join/:code', ANYONE, ({ otherTeam }) => ({ code: otherTeam.invite_code })],
  [`GET ${BRAND_ICON_PATH}`, ANYONE],
];
