import { DEFAULT_PORTFOLIO } from '@/lib/domain/recordSet';
import { buildTrade } from '@/test/builders';
import {
  closeDevices,
  createRegisteredDevice,
  createSecondDevice,
  listServerRecords,
} from '@/test/testDevice';

afterEach(closeDevices);

/** The tablet holds one synced and one unsent trade, and misses the phone's deletion. */
async function deleteDataWhileTabletIsOffline() {
  const phone = await createRegisteredDevice();
  await phone.saveAndSync([buildTrade({ ticker: 'PETR4' })]);
  const tablet = await createSecondDevice(phone);
  tablet.setOnline(false);
  await tablet.syncEngine.saveRecords([buildTrade({ ticker: 'VALE3' })]);
  await phone.sessionManager.deleteAllData();
  tablet.setOnline(true);
  await tablet.syncEngine.syncNow();
  return { phone, tablet };
}

test('deleting all data empties the device and the server', async () => {
  const device = await createRegisteredDevice();
  await device.saveAndSync([buildTrade()]);

  await device.sessionManager.deleteAllData();
  await device.restart();

  expect(device.records).toMatchObject({ trade: [], portfolio: [DEFAULT_PORTFOLIO] });
  expect(listServerRecords(device)).toEqual([]);
});

test('the device that deleted the data keeps syncing', async () => {
  const device = await createRegisteredDevice();
  await device.sessionManager.deleteAllData();

  await device.saveAndSync([buildTrade()]);

  expect(listServerRecords(device)).toHaveLength(1);
});

test('a deletion that does not reach the server deletes nothing', async () => {
  const device = await createRegisteredDevice();
  await device.saveAndSync([buildTrade()]);
  device.setOnline(false);

  await expect(device.sessionManager.deleteAllData()).rejects.toMatchObject({ code: 'network' });

  expect(device.records.trade).toHaveLength(1);
});

test('an offline device cannot restore deleted data', async () => {
  const { tablet } = await deleteDataWhileTabletIsOffline();

  expect(listServerRecords(tablet)).toEqual([]);
});

test('signing in again does not restore deleted data', async () => {
  const { tablet } = await deleteDataWhileTabletIsOffline();

  await tablet.sessionManager.signOut();
  await tablet.signIn();

  expect(listServerRecords(tablet)).toEqual([]);
});

test('the unsent records of a stale device show as failed', async () => {
  const { tablet } = await deleteDataWhileTabletIsOffline();

  expect(tablet.syncStatus).toMatchObject({
    isDataDeletedRemotely: true,
    pendingCount: 0,
    failures: [{ reason: 'dataDeleted', record: { ticker: 'VALE3' } }],
  });
});

test('a stale device keeps its records for export and applies none of the new ones', async () => {
  const { phone, tablet } = await deleteDataWhileTabletIsOffline();

  await phone.saveAndSync([buildTrade({ ticker: 'ITUB4' })]);
  await tablet.syncEngine.syncNow();

  expect(tablet.records.trade).toMatchObject([{ ticker: 'PETR4' }, { ticker: 'VALE3' }]);
});

test('clearing a stale device replaces its records with the new ones', async () => {
  const { phone, tablet } = await deleteDataWhileTabletIsOffline();
  await phone.saveAndSync([buildTrade({ ticker: 'ITUB4' })]);

  await tablet.syncEngine.clearDevice();

  expect(tablet.records.trade).toMatchObject([{ ticker: 'ITUB4' }]);
  expect(tablet.syncStatus).toMatchObject({ isDataDeletedRemotely: false, failures: [] });
});

test('clearing does nothing when no data was deleted', async () => {
  const device = await createRegisteredDevice();
  device.setOnline(false);
  await device.syncEngine.saveRecords([buildTrade()]);

  await device.syncEngine.clearDevice();

  expect(device.records.trade).toHaveLength(1);
});

test('a device with no records accepts a deletion without being cleared', async () => {
  const phone = await createRegisteredDevice();
  const tablet = await createSecondDevice(phone);
  await phone.sessionManager.deleteAllData();

  await phone.saveAndSync([buildTrade({ ticker: 'ITUB4' })]);
  await tablet.syncEngine.syncNow();

  expect(tablet.records.trade).toMatchObject([{ ticker: 'ITUB4' }]);
});

test('a session that outlives its database downloads the records saved after a deletion', async () => {
  const device = await createRegisteredDevice();
  await device.sessionManager.deleteAllData();
  await device.saveAndSync([buildTrade({ ticker: 'ITUB4' })]);
  await device.sessionManager.close();
  await device.database.deleteDatabase(String(device.session.user?.id));

  await device.restart();
  await device.syncEngine.syncNow();

  expect(device.records.trade).toMatchObject([{ ticker: 'ITUB4' }]);
});
