import { createFakeApi } from '@/test/fakeApi';

import { buildDemoRecords } from './demo/demoRecords';
import { DEMO_CREDENTIALS, seedDemoAccount } from './seedDemoAccount';

const TODAY = '2027-01-10';

it('stores the demo records under the demo login', async () => {
  const api = createFakeApi();

  await seedDemoAccount(api, TODAY);

  const { records } = await api.pull(await api.login(DEMO_CREDENTIALS), null);
  expect(records).toHaveLength(buildDemoRecords(TODAY).length);
});

it('adds nothing to an existing demo account', async () => {
  const api = createFakeApi();
  const session = await api.register(DEMO_CREDENTIALS);

  await seedDemoAccount(api, TODAY);

  expect((await api.pull(session, null)).records).toEqual([]);
});

it('rejects when the API is unreachable', async () => {
  const api = createFakeApi();
  api.switches.isOffline = true;

  await expect(seedDemoAccount(api, TODAY)).rejects.toMatchObject({ code: 'network' });
});
