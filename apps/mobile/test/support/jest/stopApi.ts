export default async function stopApi() {
  await globalThis.apiProcess.stop();
}
