import { VCARD_TYPE, cardAsContact, joinTeamSchema, mediaUrl, toVCard } from '@cardhaul/domain';
import { Router, type ErrorRequestHandler, type Response } from 'express';
import type { AppContext } from '../context';
import { ApiError, notFound } from '../lib/errors';
import { answerNotFound } from '../middleware/errors';
import { boothPage } from '../pages/boothPage';
import { cardPage } from '../pages/cardPage';
import { brandIconPng } from '../pages/images';
import { invitationPage } from '../pages/invitationPage';
import { BRAND_ICON_PATH, CONTENT_SECURITY_POLICY } from '../pages/layout';
import { UNAVAILABLE_PAGE } from '../pages/unavailablePage';
import { getPublishedBooth } from '../services/booths';
import { getPublishedCard } from '../services/cards';
import { getPageFile, getPageImage } from '../services/pageFiles';
import { sendMedia } from './sendMedia';

const PAGE_PATHS = ['/c', '/b', '/join'];

/** Express would take a slash in a title for a folder, and keep only what follows it. */
const fileName = (title: string, extension: string) =>
  `${title.replace(/[/\\]/g, '-')}.${extension}`;

function sendVCard(response: Response, name: string, vCard: string) {
  response.attachment(fileName(name, 'vcf')).type(VCARD_TYPE).send(vCard);
}

function cardPages(context: AppContext): Router {
  const router = Router();

  router.get('/c/:slug', async ({ params }, response) => {
    const card = await getPublishedCard(context, params.slug);
    // Never a permanent redirect, since a page may go back to an earlier slug.
    if (card.slug !== params.slug) return response.redirect(`/c/${card.slug}`);
    response.send(cardPage(card));
  });

  router.get('/c/:slug/contact.vcf', async ({ params }, response) => {
    const card = await getPublishedCard(context, params.slug);
    const photo = card.photo_url ? await getPageImage(context, card.photo_url, 'portrait') : null;
    const vCard = toVCard(cardAsContact(card), { photoJpegBase64: photo?.toString('base64') });
    sendVCard(response, card.name, vCard);
  });

  router.get('/c/:slug/photo.jpg', async ({ params }, response) => {
    const { photo_url } = await getPublishedCard(context, params.slug);
    response.type('jpeg').send(await getPageImage(context, photo_url, 'portrait'));
  });

  return router;
}

function boothPages(context: AppContext): Router {
  const router = Router();

  router.get('/b/:slug', async ({ params }, response) => {
    const booth = await getPublishedBooth(context, params.slug);
    if (booth.slug !== params.slug) return response.redirect(`/b/${booth.slug}`);
    response.send(boothPage(booth));
  });

  router.get('/b/:slug/contact.vcf', async ({ params }, response) => {
    const { company_name, link } = await getPublishedBooth(context, params.slug);
    sendVCard(response, company_name, toVCard({ company: company_name, websites: [link] }));
  });

  router.get('/b/:slug/logo.jpg', async ({ params }, response) => {
    const { logo_url } = await getPublishedBooth(context, params.slug);
    response.type('jpeg').send(await getPageImage(context, logo_url, 'logo'));
  });

  router.get('/b/:slug/preview.jpg', async ({ params }, response) => {
    const { logo_url } = await getPublishedBooth(context, params.slug);
    response.type('jpeg').send(await getPageImage(context, logo_url, 'logoPreview'));
  });

  router.get('/b/:slug/images/:id.jpg', async ({ params }, response) => {
    const { sections } = await getPublishedBooth(context, params.slug);
    const item = sections.find(({ image_url }) => image_url === mediaUrl(params.id));
    response.type('jpeg').send(await getPageImage(context, item?.image_url, 'item'));
  });

  router.get('/b/:slug/brochures/:id.pdf', async ({ params }, response) => {
    const { brochures } = await getPublishedBooth(context, params.slug);
    const brochure = brochures.find(({ pdf_url }) => pdf_url === mediaUrl(params.id));
    if (!brochure) throw notFound('brochure');
    const pdf = await getPageFile(context, brochure.pdf_url);
    await sendMedia(response.attachment(fileName(brochure.title, 'pdf')), context.config, pdf);
  });

  return router;
}

const answerUnavailable: ErrorRequestHandler = (error, _request, response, next) => {
  const isMissing = error instanceof ApiError && error.code === 'NOT_FOUND';
  const isMangledLink = error instanceof URIError;
  if (!isMissing && !isMangledLink) return next(error);
  response.status(404).type('html').send(UNAVAILABLE_PAGE);
};

/** What people without an account can open. Each file is found through its published page. */
export function pagesRouter(context: AppContext): Router {
  const router = Router();

  router.use(PAGE_PATHS, (_request, response, next) => {
    response.set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'X-Robots-Tag': 'noindex' });
    next();
  });

  router.use(cardPages(context), boothPages(context));

  router.get('/join/:code', ({ params }, response) => {
    const invitation = joinTeamSchema.safeParse({ invite_code: params.code }).data;
    if (!invitation) throw notFound('invitation');
    response.send(invitationPage(invitation.invite_code, context.config.publicUrl));
  });

  router.get(BRAND_ICON_PATH, async (_request, response) => {
    response.set('Cache-Control', 'public, max-age=86400');
    response.type('png').send(await brandIconPng());
  });

  router.use(PAGE_PATHS, answerNotFound, answerUnavailable);

  return router;
}
