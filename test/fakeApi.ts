import { ApiError } from '@/lib/api/apiError';
import type { Api } from '@/lib/api/types';
import type { SyncRecord } from '@/lib/domain/records';

import { FakeServer } from './fakeServer';

export const TEST_CREDENTIALS = { email: 'investor@example.com', password: 'test-password' };

export interface FakeApiSwitches {
  /** The time between the server handling a request and the response arriving. */
  delayMs: number;
  /** Requests fail before they reach the server, and no change event arrives. */
  isOffline: boolean;
  /** The server handles each request, but the response is lost. */
  dropsResponses: boolean;
  /** The server answers 422 for each pushed record that matches. */
  isRefused(record: SyncRecord): boolean;
}

export interface FakeApi extends Api {
  switches: FakeApiSwitches;
  getResetCode(email: string): string | null;
}

/** One device's connection to `server`. */
export function createFakeApi(server = new FakeServer()): FakeApi {
  async function sendRequest<Result>(
    handleRequest: () => Result,
    signal?: AbortSignal,
  ): Promise<Result> {
    const { delayMs, isOffline, dropsResponses } = api.switches;
    if (isOffline || signal?.aborted) throw new ApiError('network');
    const response = (async () => handleRequest())();
    await response.catch(() => undefined);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (dropsResponses || signal?.aborted) throw new ApiError('network');
    return response;
  }

  const api: FakeApi = {
    switches: { delayMs: 0, isOffline: false, dropsResponses: false, isRefused: () => false },
    getResetCode: (email) => server.getResetCode(email),
    register: (credentials) => sendRequest(() => server.register(credentials)),
    login: (credentials) => sendRequest(() => server.login(credentials)),
    requestReset: (email) => sendRequest(() => server.requestReset(email)),
    confirmReset: (confirmation) => sendRequest(() => server.confirmReset(confirmation)),
    logout: ({ token, signal }) => sendRequest(() => server.logout(token), signal),
    push: ({ token, signal }, records, dataGeneration) =>
      sendRequest(
        () => server.push(token, records, dataGeneration, api.switches.isRefused),
        signal,
      ),
    pull: ({ token, signal }, since) => sendRequest(() => server.pull(token, since), signal),
    deleteData: ({ token, signal }) => sendRequest(() => server.deleteData(token), signal),
    deleteAccount: ({ token, signal }) => sendRequest(() => server.deleteAccount(token), signal),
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
