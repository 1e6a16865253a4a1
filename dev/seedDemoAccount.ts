import { toApiError } from '@/lib/api/apiError';
import type { Api, Credentials, Session } from '@/lib/api/types';
import type { IsoDate } from '@/lib/domain/dates';

import { buildDemoRecords } from './demo/demoRecords';

export const DEMO_CREDENTIALS: Credentials = {
  email: 'demo@darfeito.test',
  password: 'darfeito-demo',
};

async function registerIfMissing(api: Api): Promise<Session | null> {
  try {
    return await api.register(DEMO_CREDENTIALS);
  } catch (error) {
    if (toApiError(error).code === 'accountExists') return null;
    throw error;
  }
}

/** Creates the demo account. One that already exists keeps its records. */
export async function seedDemoAccount(api: Api, today: IsoDate): Promise<void> {
  const records = buildDemoRecords(today);
  const session = await registerIfMissing(api);
  if (!session) return;
  await api.push(session, records, session.dataGeneration);
  await api.logout(session);
}
