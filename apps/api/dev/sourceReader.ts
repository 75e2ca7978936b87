import { startReader, type Reader } from '../src/reader';

/** tsx compiles TypeScript only on the main thread, unless a worker is told to load it too. */
const WITH_TSX = ['--require', require.resolve('tsx/cjs')];

/** The real reader, run from its source rather than from the build. */
export function startSourceReader({ workers } = { workers: 1 }): Reader {
  return startReader({ workers, execArgv: WITH_TSX });
}
