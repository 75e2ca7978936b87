import { startApiProcess } from '../../../../api/test/support/apiProcess';

/** One real API serves every test file; each test works in a team of its own. */
export default async function startApi() {
  globalThis.apiProcess = await startApiProcess({ stores: true });
  process.env.TEST_API_URL = globalThis.apiProcess.url;
}
