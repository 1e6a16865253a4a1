import * as fc from 'fast-check';

import { ApiError } from '@/lib/api/apiError';
import { openUserStore } from '@/lib/auth/openUserStore';
import { createRecordSet } from '@/lib/domain/recordSet';
import { buildTrade, createTestId } from '@/test/builders';
import { createFakeApi, TEST_CREDENTIALS } from '@/test/fakeApi';
import { FakeServer } from '@/test/fakeServer';
import { createSqlJsDatabaseService } from '@/test/sqlJsDatabase';

import { replicateRecords } from './replication';

const DEVICE_COUNT = 3;
const HALF_DAY_MS = 12 * 60 * 60 * 1000;
const START_TIME = Date.parse('2026-03-10T15:00:00.000Z');
const TRADE_IDS = Array.from({ length: 4 }, createTestId);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom('edit', 'delete', 'sync', 'editDuringSync', 'loseResponse', 'restart'),
  tradeId: fc.constantFrom(...TRADE_IDS),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});
// Repeated offsets make devices write the same `updatedAt`.
const clockOffsetsArbitrary = fc.array(fc.constantFrom(-HALF_DAY_MS, 0, 1, HALF_DAY_MS), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});
const scenarioArbitrary = fc.record({
  clockOffsets: clockOffsetsArbitrary,
  steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createDevice(server: FakeServer, getTime: () => number) {
  const session = server.login(TEST_CREDENTIALS);
  const api = createFakeApi(server);
  const clock = { now: () => new Date(getTime()) };
  const services = { clock, database: createSqlJsDatabaseService() };
  const device = {
    store: await openUserStore(services, session),
    sync: () => replicateRecords({ api, clock, store: device.store, authorization: session }),
    async syncWithLostResponse() {
      api.switches.dropsResponses = true;
      await expect(device.sync()).rejects.toThrow(ApiError);
      api.switches.dropsResponses = false;
    },
    async restart() {
      await device.store.close();
      device.store = await openUserStore(services, session);
    },
    dispose: () => services.database.deleteDatabase(session.user.id),
  };
  return device;
}

async function runScenario({ clockOffsets, steps }: Scenario) {
  const server = new FakeServer();
  const { token } = server.register(TEST_CREDENTIALS);
  let time = START_TIME;
  const devices = await Promise.all(
    clockOffsets.map((offset) => createDevice(server, () => time + offset)),
  );
  const latestWriteTimes = new Map<string, string>();

  for (const [stepIndex, { deviceIndex, action, tradeId, elapsedMs }] of steps.entries()) {
    const device = devices[deviceIndex];
    const saveTrade = async (deleted: boolean) => {
      await device.store.saveRecords([
        buildTrade({ id: tradeId, quantity: stepIndex + 1, deleted }),
      ]);
      for (const { id, updatedAt } of device.store.listPendingRecords()) {
        if (updatedAt > (latestWriteTimes.get(id) ?? '')) latestWriteTimes.set(id, updatedAt);
      }
    };
    const actions = {
      edit: () => saveTrade(false),
      delete: () => saveTrade(true),
      sync: device.sync,
      editDuringSync: () => Promise.all([device.sync(), saveTrade(false)]),
      loseResponse: device.syncWithLostResponse,
      restart: device.restart,
    };
    time += elapsedMs;
    await actions[action]();
  }

  // The first round uploads every write and the second downloads it.
  for (const device of [...devices, ...devices]) await device.sync();
  const snapshots = devices.map(({ store }) => store.getSnapshot());
  await Promise.all(devices.map((device) => device.dispose()));
  return { snapshots, serverRecords: server.pull(token, null).records, latestWriteTimes };
}

test('three devices with clocks up to a day apart converge on the latest write of each record', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { snapshots, serverRecords, latestWriteTimes } = await runScenario(scenario);

    expect(new Map(serverRecords.map(({ id, updatedAt }) => [id, updatedAt]))).toEqual(
      latestWriteTimes,
    );
    for (const { records, pendingCount } of snapshots) {
      expect(records.trade).toEqual(createRecordSet(serverRecords).trade);
      expect(pendingCount).toBe(0);
    }
  });

  await fc.assert(property, { seed: 6015, numRuns: 60 });
});
