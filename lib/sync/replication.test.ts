import { ApiError } from '@/lib/api/apiError';
import { getNoteId, getNoteTradeId } from '@/lib/domain/recordIds';
import { toTombstone } from '@/lib/domain/recordSet';
import { buildNote, buildNoteTrade, buildTrade } from '@/test/builders';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import {
  closeDevices,
  createRegisteredDevice,
  createSecondDevice,
  listServerRecords,
  TestDevice,
} from '@/test/testDevice';

afterEach(closeDevices);

function buildTrades(tradeCount: number) {
  return Array.from({ length: tradeCount }, () => buildTrade());
}

function buildImportedNote() {
  const noteKey = { brokerId: 'xp', noteNumber: '77', tradeDate: '2026-01-05' };
  const note = buildNote({ ...noteKey, id: getNoteId(noteKey) });
  const trades = [0, 1].map((index) =>
    buildNoteTrade(note, { id: getNoteTradeId(note.id, index) }),
  );
  return [note, ...trades];
}

test('an edit made during a push is not lost', async () => {
  const device = await createRegisteredDevice();
  const trade = buildTrade({ quantity: 100 });
  const push = device.api.push;
  jest.spyOn(device.api, 'push').mockImplementationOnce(async (...request) => {
    await push(...request);
    await device.syncEngine.saveRecords([{ ...trade, quantity: 200 }]);
  });

  await device.saveAndSync([trade]);

  expect(listServerRecords(device)).toMatchObject([{ quantity: 200 }]);
});

test('an edit made during a pull is not overwritten by the older version', async () => {
  const device = await createRegisteredDevice();
  const trade = buildTrade({ quantity: 100 });
  const pull = device.api.pull;
  jest.spyOn(device.api, 'pull').mockImplementationOnce(async (...request) => {
    const page = await pull(...request);
    await device.syncEngine.saveRecords([{ ...trade, quantity: 200 }]);
    return page;
  });

  await device.saveAndSync([trade]);

  expect(device.records.trade).toMatchObject([{ quantity: 200 }]);
});

test('a push replayed after a lost response stores one record', async () => {
  const device = await createRegisteredDevice();
  device.api.switches.dropsResponses = true;
  await device.saveAndSync([buildTrade()]);
  expect(device.syncStatus.pendingCount).toBe(1);

  device.api.switches.dropsResponses = false;
  await device.syncEngine.syncNow();

  expect(device.syncStatus.pendingCount).toBe(0);
  expect(listServerRecords(device)).toHaveLength(1);
});

test("two devices that push at once get each other's trade", async () => {
  const phone = await createRegisteredDevice();
  const tablet = await createSecondDevice(phone);
  phone.api.switches.delayMs = 5;
  tablet.api.switches.delayMs = 5;

  await Promise.all([phone.saveAndSync([buildTrade()]), tablet.saveAndSync([buildTrade()])]);

  expect(phone.records.trade).toHaveLength(2);
  expect(tablet.records).toEqual(phone.records);
});

test('a server failure between batches leaves the unsent records pending', async () => {
  const device = await createRegisteredDevice();
  const push = device.api.push;
  jest
    .spyOn(device.api, 'push')
    .mockImplementationOnce(push)
    .mockRejectedValue(new ApiError('server'));

  await device.saveAndSync(buildTrades(600));

  expect(device.syncStatus).toMatchObject({ pendingCount: 100, errorCode: 'server' });
  expect(listServerRecords(device)).toHaveLength(500);
});

test('a write saved before the app was terminated is pushed at the next launch', async () => {
  const device = await createRegisteredDevice();
  await device.sessionManager.getUserData().store.saveRecords([buildTrade()]);
  expect(listServerRecords(device)).toEqual([]);

  await device.restart();
  await device.waitUntil(() => device.syncStatus.pendingCount === 0);

  expect(listServerRecords(device)).toHaveLength(1);
});

test('an interrupted download resumes after its last saved page', async () => {
  const phone = await createRegisteredDevice();
  await phone.saveAndSync(buildTrades(1200));
  const tablet = new TestDevice(phone.server);
  const pull = tablet.api.pull;
  const pullSpy = jest.spyOn(tablet.api, 'pull');
  pullSpy.mockImplementationOnce(pull).mockRejectedValue(new ApiError('network'));
  await tablet.signIn(TEST_CREDENTIALS);
  expect(tablet.records.trade).toHaveLength(1000);
  expect(tablet.syncStatus.lastSyncedAt).toBeNull();

  pullSpy.mockRestore();
  await tablet.restart();
  await tablet.syncEngine.syncNow();

  expect(tablet.records.trade).toHaveLength(1200);
});

test('one note imported on two offline devices is stored once', async () => {
  const phone = await createRegisteredDevice();
  const tablet = await createSecondDevice(phone);
  for (const device of [phone, tablet]) {
    device.setOnline(false);
    await device.syncEngine.saveRecords(buildImportedNote());
  }

  for (const device of [phone, tablet]) {
    device.setOnline(true);
    await device.syncEngine.syncNow();
  }

  expect(listServerRecords(phone)).toHaveLength(3);
  expect(tablet.records).toEqual(phone.records);
});

test('one refused record among 500 fails alone', async () => {
  const device = await createRegisteredDevice();
  const trades = buildTrades(500);
  device.api.switches.isRefused = ({ id }) => id === trades[250].id;

  await device.saveAndSync(trades);

  expect(listServerRecords(device)).toHaveLength(499);
  expect(device.syncStatus).toMatchObject({
    pendingCount: 0,
    failures: [{ reason: 'refused', record: { id: trades[250].id } }],
  });
});

test('a deletion reaches another device', async () => {
  const phone = await createRegisteredDevice();
  await phone.saveAndSync([buildTrade()]);
  const tablet = await createSecondDevice(phone);

  await phone.saveAndSync(phone.records.trade.map(toTombstone));
  await tablet.syncEngine.syncNow();

  expect(tablet.records.trade).toEqual([]);
});

test('pushing a write and pulling it back keeps the record set identical', async () => {
  const device = await createRegisteredDevice();
  await device.syncEngine.saveRecords([buildTrade()]);
  const savedRecords = device.records;

  await device.syncEngine.syncNow();

  expect(device.records).toBe(savedRecords);
});
