export default async function tearDown() {
  await globalThis.devServer.stop();
}
