import { startServer, type ServerProcess } from './serverProcess';

const CONTRACT_API_PORT = 8791;

declare global {
  var contractServer: ServerProcess | undefined;
}

/** Starts a server for the contract suite unless `API_URL` names a running one. */
export default async function startContractServer() {
  if (process.env.API_URL) return;
  globalThis.contractServer = await startServer(CONTRACT_API_PORT, 'darfeito_contract');
  process.env.API_URL = globalThis.contractServer.url;
}
