import { randomUUID } from 'node:crypto';

import type { Api, Session } from '@/lib/api/types';
import type { SyncRecord } from '@/lib/domain/records';

import { BOUNDARY_CASES, buildRecordOfEachType } from './boundaryRecords';
import { buildTrade } from './builders';

const PASSWORD = 'correct horse';
const LATER_TIMESTAMP = '2026-06-01T00:00:00.000Z';

const createEmail = () => `${randomUUID()}@example.test`;
const buildTrades = (tradeCount: number) => Array.from({ length: tradeCount }, () => buildTrade());
const expectFailure = (request: Promise<unknown>, code: string) =>
  expect(request).rejects.toMatchObject({ code });

function describeAccounts(api: Api) {
  const registerUser = () => api.register({ email: createEmail(), password: PASSWORD });

  test('an e-mail signs in in any letter case', async () => {
    const { user } = await registerUser();

    const session = await api.login({ email: user.email.toUpperCase(), password: PASSWORD });

    expect(session).toMatchObject({ user, dataGeneration: 1 });
  });

  test('an e-mail registers once', async () => {
    const { user } = await registerUser();

    await expectFailure(api.register({ email: user.email, password: PASSWORD }), 'accountExists');
  });

  test.each([7, 129])('a password of %i characters is refused', async (length) => {
    const credentials = { email: createEmail(), password: 'a'.repeat(length) };

    await expectFailure(api.register(credentials), 'invalidRequest');
  });

  test('a wrong password is refused', async () => {
    const { user } = await registerUser();

    await expectFailure(api.login({ email: user.email, password: 'wrong' }), 'wrongCredentials');
  });

  test('a reset request for an unknown e-mail succeeds', async () => {
    await expect(api.requestReset(createEmail())).resolves.toBeUndefined();
  });

  test('a reset code that was never sent is refused', async () => {
    const { user } = await registerUser();
    const confirmation = { email: user.email, code: '000000', password: PASSWORD };

    await expectFailure(api.confirmReset(confirmation), 'invalidCode');
  });

  test('logging out revokes the token', async () => {
    const session = await registerUser();

    await api.logout(session);

    await expectFailure(api.pull(session, null), 'unauthorized');
  });

  test("a deleted account's token fails with accountDeleted", async () => {
    const session = await registerUser();

    await api.deleteAccount(session);

    await expectFailure(api.pull(session, null), 'accountDeleted');
  });
}

function describeSync(api: Api) {
  let session: Session;
  const pushRecords = (records: SyncRecord[]) => api.push(session, records, session.dataGeneration);
  const pullRecords = async () => (await api.pull(session, null)).records;

  beforeEach(async () => {
    session = await api.register({ email: createEmail(), password: PASSWORD });
  });

  test('every record type is pulled unchanged', async () => {
    const records = buildRecordOfEachType();

    await pushRecords(records);

    expect(await pullRecords()).toEqual(records);
  });

  test.each([
    { age: 'earlier', updatedAt: '2026-05-31T23:59:59.999Z', quantity: 1 },
    { age: 'equal', updatedAt: LATER_TIMESTAMP, quantity: 1 },
    { age: 'later', updatedAt: '2026-06-01T00:00:00.001Z', quantity: 2 },
  ])(
    'a push whose updatedAt is $age leaves quantity $quantity',
    async ({ updatedAt, quantity }) => {
      const trade = buildTrade({ quantity: 1, updatedAt: LATER_TIMESTAMP });
      await pushRecords([trade]);
      const { nextSince } = await api.pull(session, null);

      await pushRecords([{ ...trade, quantity: 2, updatedAt }]);

      expect((await api.pull(session, nextSince)).records).toMatchObject([{ quantity }]);
    },
  );

  test('a replayed push changes nothing', async () => {
    const trades = buildTrades(2);
    await pushRecords(trades);
    const { nextSince } = await api.pull(session, null);

    await pushRecords(trades);

    expect(await api.pull(session, nextSince)).toMatchObject({ records: [], nextSince });
  });

  test('two pushes at once store every record once', async () => {
    const trades = buildTrades(30);

    await Promise.all([pushRecords(trades.slice(0, 20)), pushRecords(trades.slice(10))]);

    expect(await pullRecords()).toHaveLength(30);
  });

  test('a pull continues from nextSince in pages of 1,000', async () => {
    for (const tradeCount of [500, 500, 1]) await pushRecords(buildTrades(tradeCount));

    const firstPage = await api.pull(session, null);
    const lastPage = await api.pull(session, firstPage.nextSince);

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([lastPage.records.length, lastPage.hasMore]).toEqual([1, false]);
  });

  test('a push of 501 records is refused', async () => {
    await expectFailure(pushRecords(buildTrades(501)), 'invalidRequest');
  });

  test('a push with an invalid record stores nothing', async () => {
    await expectFailure(pushRecords([buildTrade(), buildTrade({ quantity: 0 })]), 'invalidRecords');

    expect(await pullRecords()).toEqual([]);
  });

  test('an invalid record is named by index and field', async () => {
    await expect(pushRecords([buildTrade(), buildTrade({ quantity: 0 })])).rejects.toMatchObject({
      invalidRecords: [{ index: 1, field: 'quantity' }],
    });
  });

  test('accepts and refuses the same boundary values as the app', async () => {
    const error = await pushRecords(BOUNDARY_CASES.map(({ record }) => record)).catch(
      (reason) => reason,
    );

    const refusedCases = error.invalidRecords.map(({ index }) => BOUNDARY_CASES[index]);
    expect(refusedCases.map(({ title }) => title)).toEqual(
      BOUNDARY_CASES.filter(({ isValid }) => !isValid).map(({ title }) => title),
    );
  });

  test('users with the same record ids keep separate records', async () => {
    const otherSession = await api.register({ email: createEmail(), password: PASSWORD });
    const trade = buildTrade({ quantity: 1 });
    await pushRecords([trade]);

    await api.push(otherSession, [{ ...trade, quantity: 2, updatedAt: LATER_TIMESTAMP }], 1);

    expect(await pullRecords()).toEqual([trade]);
  });

  test('deleting the data starts an empty generation', async () => {
    await pushRecords([buildTrade()]);

    expect(await api.deleteData(session)).toEqual({ dataGeneration: 2 });
    expect(await api.pull(session, null)).toMatchObject({ records: [], dataGeneration: 2 });
  });

  test('a push from an earlier generation is refused', async () => {
    await api.deleteData(session);

    await expectFailure(pushRecords([buildTrade()]), 'staleGeneration');
  });

  test("a subscriber is notified of another session's push", async () => {
    const { token } = await api.login({ email: session.user.email, password: PASSWORD });
    const listener = { onChange: jest.fn(), onClose: jest.fn() };
    const waitForChange = () =>
      new Promise((resolve) => listener.onChange.mockImplementationOnce(resolve));
    const subscribed = waitForChange();
    const unsubscribe = api.subscribeToChanges(token, listener);
    await subscribed;

    await Promise.all([waitForChange(), pushRecords([buildTrade()])]);
    unsubscribe();

    expect(listener.onChange).toHaveBeenCalledTimes(2);
  });
}

/** The behaviour that the fake API and the real server must share. */
export function describeApiContract(api: Api) {
  describe('accounts', () => describeAccounts(api));
  describe('sync', () => describeSync(api));
}
