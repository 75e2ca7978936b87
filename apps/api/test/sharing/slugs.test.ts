import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { editPage, publishPage } from '../support/pages';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

const newSlug = () => randomUUID();

describe('a slug', () => {
  it('starts as the name with a random suffix', async () => {
    const { owner } = await api.createTeam({ name: 'Müller & Söhne' });
    assert.match((await owner.get('/booth')).body.slug, /^muller-sohne-[0-9a-f]{8}$/);
  });

  for (const name of [
    '株式会社山田製作所',
    'Donaudampfschifffahrtselektrizitätenhauptbetriebswerk AG',
  ]) {
    it(`starts as one that can be saved again, for ${name}`, async () => {
      const { owner } = await api.createTeam({ name });
      const { slug, version } = (await owner.get('/booth')).body;
      await owner.patch('/booth', { slug, version }).expect(200);
    });
  }

  it('is taken as people type it', async () => {
    const { member } = await api.createTeam();
    const { body } = await editPage(member, '/card', { slug: ' Jörg Müller ' });
    assert.equal(body.link, `${api.url}/c/jorg-muller`);
  });

  it('redirects to the one that replaced it', async () => {
    const { member } = await api.createTeam();
    const printed = await publishPage(member, '/card');
    const renamed = await publishPage(member, '/card', { slug: newSlug() });
    await api.signedOut.get(printed.path).expect(302).expect('Location', renamed.path);
  });

  it('can be taken back by the page that had it', async () => {
    const { member } = await api.createTeam();
    const { slug, path } = await publishPage(member, '/card');
    await editPage(member, '/card', { slug: newSlug() });
    await editPage(member, '/card', { slug });
    await api.signedOut.get(path).expect(200);
  });

  it('is not given to anyone else after it is replaced', async () => {
    const { owner, member } = await api.createTeam();
    const { slug } = await publishPage(member, '/card');
    await editPage(member, '/card', { slug: newSlug() });
    const { body } = await editPage(owner, '/card', { slug });
    assert.equal(body.error.message, 'That link name is taken. Try another.');
  });

  it('is not given to anyone else after its account is deleted', async () => {
    const { owner, member } = await api.createTeam();
    const { slug } = await publishPage(member, '/card');
    await member.delete('/me').expect(204);
    const { body } = await editPage(owner, '/card', { slug });
    assert.equal(body.error.code, 'CONFLICT');
  });

  it('is refused once a page has had 25', async () => {
    const { member } = await api.createTeam();
    for (let count = 1; count < 25; count++) {
      await publishPage(member, '/card', { slug: newSlug() });
    }
    const { body } = await editPage(member, '/card', { slug: newSlug() });
    assert.match(body.error.message, /up to 25 link names/);
  });
});
