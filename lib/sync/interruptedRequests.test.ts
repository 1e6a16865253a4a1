import { buildTrade } from '@/test/builders';
import {
  closeDevices,
  createRegisteredDevice,
  createSecondDevice,
  listServerRecords,
  type TestDevice,
} from '@/test/testDevice';

const SECOND_USER = { email: 'bruno@example.test', password: 'another password' };
const RESPONSE_DELAY_MS = 20;

afterEach(closeDevices);

/** Resolves once the server has handled the next call of `method`, before its response arrives. */
function waitForRequest({ api }: TestDevice, method: 'push' | 'pull' | 'deleteAccount') {
  const sendRequest = api[method];
  return new Promise<void>((resolve) => {
    jest.spyOn(api, method).mockImplementationOnce((...parameters) => {
      api.switches.delayMs = RESPONSE_DELAY_MS;
      const response = sendRequest(...parameters);
      api.switches.delayMs = 0;
      resolve();
      return response;
    });
  });
}

async function switchUser({ api, sessionManager }: TestDevice) {
  await sessionManager.signOut();
  await sessionManager.startSession(await api.register(SECOND_USER));
  await sessionManager.getUserData().syncEngine.syncNow();
}

test("a pull in flight during a change of user gives the second user none of the first one's records", async () => {
  const phone = await createRegisteredDevice();
  const tablet = await createSecondDevice(phone);
  const request = waitForRequest(phone, 'pull');
  await tablet.syncEngine.saveRecords([buildTrade()]);
  await request;

  await switchUser(phone);

  expect(phone.records.trade).toEqual([]);
});

test("a change of user between two batches uploads neither to the second user's account", async () => {
  const device = await createRegisteredDevice();
  const request = waitForRequest(device, 'push');
  await device.syncEngine.saveRecords(Array.from({ length: 600 }, () => buildTrade()));
  await request;

  await switchUser(device);

  expect(listServerRecords(device, SECOND_USER)).toEqual([]);
});

test('a 401 between two batches leaves the rest for the next sign-in', async () => {
  const device = await createRegisteredDevice();
  const { push } = device.api;
  jest.spyOn(device.api, 'push').mockImplementationOnce(async (authorization, ...parameters) => {
    await push(authorization, ...parameters);
    device.server.logout(authorization.token);
  });
  await device.syncEngine.saveRecords(Array.from({ length: 600 }, () => buildTrade()));
  await device.waitUntil(() => device.session.status === 'signedOut');

  await device.signIn();

  expect(listServerRecords(device)).toHaveLength(600);
});

test('deleting all data during a push leaves no record on the server or the device', async () => {
  const device = await createRegisteredDevice();
  const request = waitForRequest(device, 'push');
  await device.syncEngine.saveRecords(Array.from({ length: 600 }, () => buildTrade()));
  await request;

  await device.sessionManager.deleteAllData();
  await device.syncEngine.syncNow();

  expect([...listServerRecords(device), ...device.records.trade]).toEqual([]);
});

test('deleting all data drops the pending writes instead of uploading them later', async () => {
  const device = await createRegisteredDevice();
  await device.sessionManager.getUserData().store.saveRecords([buildTrade()]);

  await device.sessionManager.deleteAllData();
  await device.syncEngine.syncNow();

  expect(listServerRecords(device)).toEqual([]);
});

test('a sign-out during an account deletion does not leave the database behind', async () => {
  const device = await createRegisteredDevice();
  const userId = String(device.session.user?.id);
  jest.spyOn(device.api, 'pull').mockRejectedValue(new Error('No response'));
  const request = waitForRequest(device, 'deleteAccount');
  const deletion = device.sessionManager.deleteAccount();
  await request;

  await device.sessionManager.signOut();
  await deletion;

  expect(device.database.hasDatabase(userId)).toBe(false);
});
