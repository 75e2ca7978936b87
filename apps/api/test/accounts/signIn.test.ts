import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { clearExpired } from '../../src/jobs/housekeeping';
import { sha256 } from '../../src/lib/hash';
import { createClient } from '../support/client';
import { newEmail } from '../support/people';
import { assertRefused } from '../support/refusals';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

const askForCode = (email) => api.signedOut.post('/auth/code', { email });
const verify = (email, code) => api.signedOut.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '11111111' ? '22222222' : '11111111');

async function mailedCode(email = newEmail()) {
  await askForCode(email).expect(204);
  return { email, code: api.mailbox.latestCodeFor(email) };
}

async function signIn(address = newEmail()) {
  const { email, code } = await mailedCode(address);
  return (await verify(email, code).expect(200)).body;
}

async function lockedEmail() {
  const { email, code } = await mailedCode();
  for (let failure = 1; failure <= 5; failure++) await verify(email, otherThan(code)).expect(401);
  return { email, code };
}

async function rowsOf(table, column, value) {
  const { rows } = await api.context.pool.query(`SELECT * FROM ${table} WHERE ${column} = $1`, [
    value,
  ]);
  return rows;
}

describe('signing in', () => {
  it('mails an 8-digit code', async () => {
    assert.match((await mailedCode()).code, /^\d{8}$/);
  });

  it('gives a new user a session and no team', async () => {
    const { token, user } = await signIn();
    const { body } = await createClient(api.url, token).get('/me');
    assert.deepEqual(body, { user, team: null, membership: null });
  });

  it('names a new user after their email', async () => {
    const { user } = await signIn('anna.berg+expo@example.com');
    assert.equal(user.display_name, 'Anna Berg');
  });

  it('finds the same user however the email and code are typed', async () => {
    const { user } = await signIn();
    const { code } = await mailedCode(user.email);
    const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
    const { body } = await verify(` ${user.email.toUpperCase()} `, spaced);
    assert.equal(body.user.id, user.id);
  });

  it('refuses a wrong code', async () => {
    const { email, code } = await mailedCode();
    assertRefused(await verify(email, otherThan(code)), 401, 'WRONG_CODE');
  });

  it("refuses another email's code", async () => {
    const { code } = await mailedCode();
    assertRefused(await verify(newEmail(), code), 401, 'WRONG_CODE');
  });

  it('says that a code has expired after 10 minutes', async () => {
    const { email, code } = await mailedCode();
    api.clock.advance({ minutes: 10 });
    assertRefused(await verify(email, code), 410, 'CODE_EXPIRED');
  });

  it('lets a code work once, even when it is sent twice at once', async () => {
    const { email, code } = await mailedCode();
    const answers = await Promise.all([verify(email, code), verify(email, code)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401]);
  });

  it('stores neither the code nor its plain hash', async () => {
    const { email, code } = await mailedCode();
    const [{ code_hash }] = await rowsOf('sign_in_codes', 'email', email);
    assert.ok(!code_hash.includes(code) && !code_hash.equals(sha256(code)));
  });

  it('stops mailing one address after ten codes', async () => {
    const email = newEmail();
    for (let sent = 1; sent <= 10; sent++) await mailedCode(email);
    assertRefused(await askForCode(email), 429, 'RATE_LIMITED', /Try again in \d+ minutes/);
  });
});

describe('five wrong codes', () => {
  it('lock out even the right code, and say how long to wait', async () => {
    api.clock.set(new Date());
    const { email, code } = await lockedEmail();
    const response = await verify(email, code).expect('Retry-After', '900');
    assertRefused(response, 429, 'RATE_LIMITED', /Try again in 15 minutes/);
  });

  it('lock out a newly requested code too', async () => {
    const { email, code } = await mailedCode((await lockedEmail()).email);
    assertRefused(await verify(email, code), 429, 'RATE_LIMITED');
  });

  it('are forgotten after 15 minutes', async () => {
    const { email } = await lockedEmail();
    api.clock.advance({ minutes: 15 });
    assert.equal((await signIn(email)).user.email, email);
  });

  it('are all that twenty simultaneous guesses get', async () => {
    const { email, code } = await mailedCode();
    const guesses = Array.from({ length: 20 }, () => verify(email, otherThan(code)));
    const judged = (await Promise.all(guesses)).filter(({ status }) => status === 401);
    assert.equal(judged.length, 5);
  });
});

describe('a session', () => {
  it('is stored only as a hash', async () => {
    const user = await api.createUser();
    const [session] = await rowsOf('sessions', 'user_id', user.id);
    assert.deepEqual(session.token_hash, sha256(user.token));
  });

  it('ends at sign-out', async () => {
    const user = await api.createUser();
    await user.delete('/auth/session').expect(204);
    assertRefused(await user.get('/me'), 401, 'UNAUTHENTICATED');
  });

  it("outlives a sign-out on the user's other phone", async () => {
    const user = await api.createUser();
    const { token } = await signIn(user.email);
    await createClient(api.url, token).delete('/auth/session').expect(204);
    await user.get('/me').expect(200);
  });

  it('ends after 90 unused days', async () => {
    const user = await api.createUser();
    api.clock.advance({ days: 90, hours: 2 });
    assertRefused(await user.get('/me'), 401, 'UNAUTHENTICATED');
  });

  it('lasts for as long as it is used', async () => {
    const user = await api.createUser();
    api.clock.advance({ days: 89 });
    await user.get('/me');
    api.clock.advance({ days: 89 });
    await user.get('/me').expect(200);
  });

  it('is not taken from the query string', async () => {
    const { token } = await api.createUser();
    assertRefused(await api.signedOut.get(`/me?access_token=${token}`), 401, 'UNAUTHENTICATED');
  });
});

describe('housekeeping', () => {
  it('forgets the email of someone who never used their code', async () => {
    const { email } = await mailedCode();
    api.clock.advance({ days: 2 });
    await clearExpired(api.context);
    assert.deepEqual(await rowsOf('sign_in_codes', 'email', email), []);
  });

  it('keeps a session that has not ended', async () => {
    const user = await api.createUser();
    api.clock.advance({ days: 89 });
    await clearExpired(api.context);
    await user.get('/me').expect(200);
  });
});
