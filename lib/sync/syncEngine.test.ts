import { ApiError } from '@/lib/api/apiError';
import { buildTrade } from '@/test/builders';
import {
  closeDevices,
  createRegisteredDevice,
  createSecondDevice,
  listServerRecords,
} from '@/test/testDevice';

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await closeDevices();
});

describe('triggers', () => {
  test('a trade saved offline is pending until the device reconnects', async () => {
    const device = await createRegisteredDevice();
    device.setOnline(false);

    await device.syncEngine.saveRecords([buildTrade()]);
    expect(device.syncStatus).toMatchObject({ isOnline: false, pendingCount: 1 });
    device.setOnline(true);
    await device.waitUntil(() => device.syncStatus.pendingCount === 0);

    expect(listServerRecords(device)).toHaveLength(1);
  });

  test('a write reaches another device with no manual sync', async () => {
    const phone = await createRegisteredDevice();
    const tablet = await createSecondDevice(phone);

    await phone.syncEngine.saveRecords([buildTrade({ ticker: 'VALE3' })]);
    await tablet.waitUntil(() => tablet.records.trade.length > 0);

    expect(tablet.records.trade).toMatchObject([{ ticker: 'VALE3' }]);
  });

  test('a failed run is retried after a delay that doubles', async () => {
    const device = await createRegisteredDevice();
    jest.useFakeTimers({ now: 0 });
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const attemptTimes: number[] = [];
    jest.spyOn(device.api, 'pull').mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new ApiError('server');
    });

    await device.syncEngine.syncNow();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
  });

  test('a lost change subscription is opened again', async () => {
    const device = await createRegisteredDevice();
    jest.useFakeTimers();
    const subscribeToChanges = jest.spyOn(device.api, 'subscribeToChanges');
    device.setOnline(true);

    subscribeToChanges.mock.calls[0][1].onClose();
    await jest.advanceTimersByTimeAsync(2000);

    expect(subscribeToChanges).toHaveBeenCalledTimes(2);
  });

  test('simultaneous sync requests push a record once', async () => {
    const device = await createRegisteredDevice();
    const push = jest.spyOn(device.api, 'push');
    device.api.switches.delayMs = 5;

    await device.syncEngine.saveRecords([buildTrade()]);
    await Promise.all([device.syncEngine.syncNow(), device.syncEngine.syncNow()]);

    expect(push).toHaveBeenCalledTimes(1);
  });
});

describe('error reports', () => {
  test('a repeated server error is reported once, by its code alone', async () => {
    const device = await createRegisteredDevice();
    jest.spyOn(device.api, 'pull').mockRejectedValue(new ApiError('server'));

    await device.syncEngine.syncNow();
    await device.syncEngine.syncNow();

    expect(device.errorReports).toEqual([{ area: 'sync', code: 'server' }]);
  });

  test('a network failure shows in the status and is not reported', async () => {
    const device = await createRegisteredDevice();
    device.api.switches.isOffline = true;

    await device.syncEngine.syncNow();

    expect(device.syncStatus.errorCode).toBe('network');
    expect(device.errorReports).toEqual([]);
  });
});

describe('refused records', () => {
  async function createDeviceWithRefusedEdit() {
    const device = await createRegisteredDevice();
    const trade = buildTrade({ quantity: 100 });
    await device.saveAndSync([trade]);
    device.api.switches.isRefused = () => true;
    await device.saveAndSync([{ ...trade, quantity: 200 }]);
    device.api.switches.isRefused = () => false;
    return device;
  }

  test('a failure survives a restart', async () => {
    const device = await createDeviceWithRefusedEdit();

    await device.restart();

    expect(device.syncStatus.failures).toMatchObject([
      { reason: 'refused', record: { quantity: 200 } },
    ]);
  });

  test('the field that the server named survives a restart', async () => {
    const device = await createRegisteredDevice();
    const invalidRecords = [{ index: 0, field: 'quantity' }];
    jest
      .spyOn(device.api, 'push')
      .mockRejectedValueOnce(new ApiError('invalidRecords', { invalidRecords }));
    await device.saveAndSync([buildTrade()]);

    await device.restart();

    expect(device.syncStatus.failures).toMatchObject([{ field: 'quantity' }]);
  });

  test('an edit made while the previous version is refused is pushed', async () => {
    const device = await createRegisteredDevice();
    const trade = buildTrade({ quantity: 100 });
    jest.spyOn(device.api, 'push').mockImplementationOnce(async () => {
      await device.syncEngine.saveRecords([{ ...trade, quantity: 200 }]);
      throw new ApiError('invalidRecords', { invalidRecords: [{ index: 0, field: 'quantity' }] });
    });

    await device.saveAndSync([trade]);

    expect(listServerRecords(device)).toMatchObject([{ quantity: 200 }]);
  });

  test('retrying pushes the record again', async () => {
    const device = await createDeviceWithRefusedEdit();

    await device.syncEngine.retryRecord(device.syncStatus.failures[0].record);

    expect(device.syncStatus.failures).toEqual([]);
    expect(listServerRecords(device)).toMatchObject([{ quantity: 200 }]);
  });

  test('editing pushes the record again', async () => {
    const device = await createDeviceWithRefusedEdit();

    await device.saveAndSync([{ ...device.records.trade[0], quantity: 300 }]);

    expect(device.syncStatus.failures).toEqual([]);
    expect(listServerRecords(device)).toMatchObject([{ quantity: 300 }]);
  });

  test("discarding an edit restores the server's version", async () => {
    const device = await createDeviceWithRefusedEdit();

    await device.syncEngine.discardRecord(device.syncStatus.failures[0].record);

    expect(device.syncStatus.failures).toEqual([]);
    expect(device.records.trade).toMatchObject([{ quantity: 100 }]);
  });

  test('discarding a record that the server never had removes it', async () => {
    const device = await createRegisteredDevice();
    device.api.switches.isRefused = () => true;
    await device.saveAndSync([buildTrade()]);

    await device.syncEngine.discardRecord(device.syncStatus.failures[0].record);
    await device.restart();

    expect(device.records.trade).toEqual([]);
  });
});
