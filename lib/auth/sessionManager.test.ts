import { filtersChanged } from '@/lib/store/filtersSlice';
import { buildTrade } from '@/test/builders';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import {
  closeDevices,
  createRegisteredDevice,
  createSecondDevice,
  listServerRecords,
  TestDevice,
} from '@/test/testDevice';

import { loadSession } from './sessionStorage';

const SECOND_USER = { email: 'bruno@example.test', password: 'another password' };

afterEach(closeDevices);

async function createDeviceWithPendingTrade() {
  const device = await createRegisteredDevice();
  await device.sessionManager.getUserData().store.saveRecords([buildTrade()]);
  return device;
}

async function revokeSession(device: TestDevice) {
  const session = await loadSession(device.services.tokenStorage);
  device.server.logout(String(session?.token));
  await device.syncEngine.syncNow();
  await device.waitUntil(() => device.session.status === 'signedOut');
}

describe('launch', () => {
  test('a device with no stored session is signed out', async () => {
    const device = new TestDevice();

    await device.sessionManager.restoreSession();

    expect(device.session.status).toBe('signedOut');
  });

  test('the session and the records are restored offline', async () => {
    const device = await createDeviceWithPendingTrade();
    device.setOnline(false);

    await device.restart();

    expect(device.session).toMatchObject({ status: 'signedIn', databaseStatus: 'ready' });
    expect(device.records.trade).toHaveLength(1);
  });

  test('a database that failed to open can be opened again', async () => {
    const device = await createDeviceWithPendingTrade();
    jest.spyOn(device.database, 'openDatabase').mockRejectedValueOnce(new Error('I/O error'));
    await device.restart();
    expect(device.session.databaseStatus).toBe('error');

    await device.sessionManager.restoreSession();

    expect(device.records.trade).toHaveLength(1);
  });
});

describe('sign-out', () => {
  test('revokes the token', async () => {
    const device = await createRegisteredDevice();
    const session = await loadSession(device.services.tokenStorage);

    await device.sessionManager.signOut();

    await expect(device.api.pull({ token: String(session?.token) }, null)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('made offline persists after a restart', async () => {
    const device = await createRegisteredDevice();
    device.setOnline(false);

    await device.sessionManager.signOut();
    await device.restart();

    expect(device.session.status).toBe('signedOut');
  });

  test('keeps pending changes for the next sign-in', async () => {
    const device = await createDeviceWithPendingTrade();

    await device.sessionManager.signOut();
    await device.signIn();

    expect(listServerRecords(device)).toHaveLength(1);
  });

  test('clears the filters and the sync status', async () => {
    const device = await createDeviceWithPendingTrade();
    device.appStore.dispatch(filtersChanged({ tradeTicker: 'PETR4' }));

    await device.sessionManager.signOut();

    expect(device.appStore.getState()).toMatchObject({
      filters: { tradeTicker: '' },
      sync: { pendingCount: 0 },
    });
  });

  test('aborts the request in flight', async () => {
    const device = await createRegisteredDevice();
    const pull = jest.spyOn(device.api, 'pull');
    await device.syncEngine.syncNow();

    await device.sessionManager.signOut();

    expect(pull.mock.calls[0][0].signal?.aborted).toBe(true);
  });
});

test("a second user on the same phone sees and uploads none of the first one's records", async () => {
  const device = await createDeviceWithPendingTrade();
  await device.sessionManager.signOut();

  await device.register(SECOND_USER);

  expect(device.records.trade).toEqual([]);
  expect(listServerRecords(device, SECOND_USER)).toEqual([]);
});

describe('a revoked session', () => {
  test('signs out and keeps the e-mail', async () => {
    const device = await createRegisteredDevice();

    await revokeSession(device);

    expect(device.session).toMatchObject({ user: null, expiredEmail: TEST_CREDENTIALS.email });
  });

  test('keeps the local data', async () => {
    const device = await createDeviceWithPendingTrade();
    await revokeSession(device);

    await device.signIn();

    expect(listServerRecords(device)).toHaveLength(1);
  });
});

describe('account deletion', () => {
  test('deletes the database and signs out', async () => {
    const device = await createDeviceWithPendingTrade();
    const userId = String(device.session.user?.id);

    await device.sessionManager.deleteAccount();

    expect(device.database.hasDatabase(userId)).toBe(false);
    expect(device.session).toMatchObject({ status: 'signedOut', expiredEmail: null });
  });

  test("deletes the database on the user's other device", async () => {
    const phone = await createRegisteredDevice();
    const tablet = await createSecondDevice(phone);
    const userId = String(tablet.session.user?.id);

    await phone.sessionManager.deleteAccount();
    await tablet.waitUntil(() => tablet.session.status === 'signedOut');

    expect(tablet.database.hasDatabase(userId)).toBe(false);
  });

  test('deletes nothing when the server is unreachable', async () => {
    const device = await createDeviceWithPendingTrade();
    device.setOnline(false);

    await expect(device.sessionManager.deleteAccount()).rejects.toMatchObject({ code: 'network' });

    expect(device.records.trade).toHaveLength(1);
  });
});
