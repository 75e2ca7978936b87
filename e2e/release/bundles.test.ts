import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { runExpo } from './expo';

const output = mkdtempSync(path.join(tmpdir(), 'cardhaul-export-'));

// Hermes's compiler ships for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

before(() => runExpo(['export', '--source-maps', '--output-dir', output, ...bytecode]));
after(() => rmSync(output, { recursive: true }));

function sourcesOf(platform) {
  const folder = path.join(output, '_expo/static/js', platform);
  const sourceMap = readdirSync(folder).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(folder, sourceMap), 'utf8')).sources;
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    it("holds the phone's own services", () => {
      assert.ok(
        sourcesOf(platform).some((file) =>
          file.endsWith('apps/mobile/src/device/phoneServices.ts'),
        ),
      );
    });

    it('holds nothing from dev/ or test/', () => {
      assert.deepEqual(
        sourcesOf(platform).filter((file) => /(apps|packages)\/\w+\/(dev|test)\//.test(file)),
        [],
      );
    });
  });
}
