import { ApiError } from '@/lib/api/apiError';
import type { Api } from '@/lib/api/types';
import type { SyncRecord } from '@/lib/domain/records';

import { FakeServer } from './fakeServer';

export interface FakeApiSwitches {
  /** The time between the server handling a request and the response arriving. */
  delayMs: number;
  /** Requests fail before they reach the server, and no change event arrives. */
  isOffline: boolean;
  /** The server handles each request, but the response is lost. */
  dropsResponses: boolean;
  /** The server answers 422 for each pushed record that matches. */
  refuse(record: SyncRecord): boolean;
}

export interface FakeApi extends Api {
  switches: FakeApiSwitches;
  getResetCode(email: string): string | null;
}

/** One device's connection to `server`. */
export function createFakeApi(server = new FakeServer()): FakeApi {
  async function send<Result>(handleRequest: () => Result, signal?: AbortSignal): Promise<Result> {
    const { delayMs, isOffline, dropsResponses } = api.switches;
    if (isOffline || signal?.aborted) throw new ApiError('network');
    const response = (async () => handleRequest())();
    await response.catch(() => undefined);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (dropsResponses || signal?.aborted) throw new ApiError('network');
    return response;
  }

  const api: FakeApi = {
    switches: { delayMs: 0, isOffline: false, dropsResponses: false, refuse: () => false },
    getResetCode: (email) => server.getResetCode(email),
    register: (credentials) => send(() => server.register(credentials)),
    login: (credentials) => send(() => server.login(credentials)),
    requestReset: (email) => send(() => server.requestReset(email)),
    confirmReset: (confirmation) => send(() => server.confirmReset(confirmation)),
    logout: ({ token, signal }) => send(() => server.logout(token), signal),
    push: ({ token, signal }, records, dataGeneration) =>
      send(() => server.push(token, records, dataGeneration, api.switches.refuse), signal),
    pull: ({ token, signal }, since) => send(() => server.pull(token, since), signal),
    deleteData: ({ token, signal }) => send(() => server.deleteData(token), signal),
    deleteAccount: ({ token, signal }) => send(() => server.deleteAccount(token), signal),
    subscribeToChanges(token, listener) {
      const onChange = () => {
        if (!api.switches.isOffline) listener.onChange();
      };
      const unsubscribe = server.subscribe(token, { ...listener, onChange });
      onChange();
      return unsubscribe;
    },
  };
  return api;
}
