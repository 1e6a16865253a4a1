import createClient from 'openapi-fetch';

import { openChangeSocket } from './changeSocket';
import { sendRequest } from './request';
import type { paths } from './schema.generated';
import type { Api, Authorization } from './types';

type AuthorizedOptions = { signal: AbortSignal; headers: { Authorization: string } };

function createAuthorizedOptions({ token }: Authorization, signal: AbortSignal): AuthorizedOptions {
  return { signal, headers: { Authorization: `Bearer ${token}` } };
}

export function createHttpApi(baseUrl: string): Api {
  const client = createClient<paths>({ baseUrl });

  return {
    register: (body) => sendRequest((signal) => client.POST('/auth/register', { body, signal })),
    login: (body) => sendRequest((signal) => client.POST('/auth/login', { body, signal })),
    async requestReset(email) {
      await sendRequest((signal) => client.POST('/auth/reset', { body: { email }, signal }));
    },
    async confirmReset(body) {
      await sendRequest((signal) => client.POST('/auth/reset/confirm', { body, signal }));
    },
    async logout(authorization) {
      await sendRequest(
        (signal) => client.POST('/auth/logout', createAuthorizedOptions(authorization, signal)),
        authorization.signal,
      );
    },
    async push(authorization, records, dataGeneration) {
      const options = { body: [...records], params: { query: { dataGeneration } } };
      await sendRequest(
        (signal) =>
          client.POST('/sync/push', {
            ...options,
            ...createAuthorizedOptions(authorization, signal),
          }),
        authorization.signal,
      );
    },
    pull: (authorization, since) =>
      sendRequest(
        (signal) =>
          client.GET('/sync/pull', {
            params: { query: { since } },
            ...createAuthorizedOptions(authorization, signal),
          }),
        authorization.signal,
      ),
    deleteData: (authorization) =>
      sendRequest(
        (signal) => client.DELETE('/account/data', createAuthorizedOptions(authorization, signal)),
        authorization.signal,
      ),
    async deleteAccount(authorization) {
      await sendRequest(
        (signal) => client.DELETE('/account', createAuthorizedOptions(authorization, signal)),
        authorization.signal,
      );
    },
    subscribeToChanges: (token, listener) => openChangeSocket(baseUrl, token, listener),
  };
}
