export default async function stopContractServer() {
  await globalThis.contractServer?.stop();
}
