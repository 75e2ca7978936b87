import assert from 'node:assert/strict';
import { test } from 'node:test';
import { releaseApiUrl } from '../../src/lib/releaseApiUrl';

test('a release takes an HTTPS address, without its closing slash', () => {
  assert.equal(releaseApiUrl(' https://example.com/cardhaul/ '), 'https://example.com/cardhaul');
});

for (const address of ['http://cards.example.com', 'cards.example.com', 'https://', undefined]) {
  test(`a release refuses the address ${address}, naming the setting`, () => {
    assert.throws(() => releaseApiUrl(address), /EXPO_PUBLIC_API_URL/);
  });
}
