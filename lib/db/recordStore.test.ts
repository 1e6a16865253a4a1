import { DEFAULT_PORTFOLIO, toTombstone } from '@/lib/domain/recordSet';
import { buildPortfolio, buildTrade } from '@/test/builders';
import { createSqlJsDatabaseService } from '@/test/sqlJsDatabase';

import { openRecordStore } from './recordStore';

const NOW = '2026-03-10T15:00:00.000Z';
const TOMORROW = '2026-03-11T15:00:00.000Z';
const clock = { now: () => new Date(NOW) };

async function createStore() {
  const database = createSqlJsDatabaseService();
  const executor = await database.openDatabase('user');
  const store = await openRecordStore(executor, clock);
  const reopenStore = async () => {
    await store.close();
    return openRecordStore(await database.openDatabase('user'), clock);
  };
  /** Fails the last statement of a write, after the records were inserted. */
  const failSyncStateWrites = () =>
    executor.execute(
      "create trigger fail before insert on sync_state begin select raise(abort, 'disk full'); end",
      [],
    );
  return { store, reopenStore, failSyncStateWrites };
}

test('a new store holds only the default portfolio, which is not pending', async () => {
  const { store } = await createStore();

  expect(store.getSnapshot()).toMatchObject({
    records: { portfolio: [DEFAULT_PORTFOLIO], trade: [] },
    pendingCount: 0,
  });
});

test('a saved record is stored with the current time and is pending', async () => {
  const { store, reopenStore } = await createStore();
  const trade = buildTrade();

  await store.saveRecords([trade]);

  expect((await reopenStore()).listPendingRecords()).toEqual([{ ...trade, updatedAt: NOW }]);
});

test('text with quotes, SQL and emoji is stored unchanged', async () => {
  const { store, reopenStore } = await createStore();
  const name = `'); drop table records;-- "ação" \\ 📈`;

  await store.saveRecords([buildPortfolio({ name })]);

  expect((await reopenStore()).listPendingRecords()).toMatchObject([{ name }]);
});

test('a save larger than one statement stores every record', async () => {
  const { store, reopenStore } = await createStore();

  await store.saveRecords(Array.from({ length: 2500 }, () => buildTrade()));

  expect((await reopenStore()).getSnapshot().records.trade).toHaveLength(2500);
});

test('one invalid draft refuses the whole save', async () => {
  const { store, reopenStore } = await createStore();

  const save = store.saveRecords([buildTrade(), buildTrade({ quantity: 0 })]);

  await expect(save).rejects.toMatchObject({ recordType: 'trade', field: 'quantity' });
  expect((await reopenStore()).getSnapshot().records.trade).toEqual([]);
});

test('a failed transaction changes neither memory nor the file', async () => {
  const { store, reopenStore, failSyncStateWrites } = await createStore();
  await failSyncStateWrites();

  await expect(store.saveRecords([buildTrade()])).rejects.toThrow(/^disk full$/);

  expect(store.getSnapshot().records.trade).toEqual([]);
  expect((await reopenStore()).getSnapshot().records.trade).toEqual([]);
});

test('simultaneous saves of one record apply in call order', async () => {
  const { store } = await createStore();
  const trade = buildTrade();

  await Promise.all([1, 2, 3].map((quantity) => store.saveRecords([{ ...trade, quantity }])));

  expect(store.getSnapshot().records.trade).toMatchObject([
    { quantity: 3, updatedAt: '2026-03-10T15:00:00.002Z' },
  ]);
});

test('a deletion queues a tombstone', async () => {
  const { store } = await createStore();
  const trade = buildTrade();
  await store.applyPulledRecords([trade], {});

  await store.saveRecords([toTombstone(trade)]);

  expect(store.getSnapshot().records.trade).toEqual([]);
  expect(store.listPendingRecords()).toMatchObject([{ id: trade.id, deleted: true }]);
});

test('a revived record is later than a tombstone from a faster clock', async () => {
  const { store } = await createStore();
  const trade = buildTrade();
  await store.applyPulledRecords([{ ...trade, deleted: true, updatedAt: TOMORROW }], {});

  await store.saveRecords([trade]);

  expect(store.listPendingRecords()).toMatchObject([{ updatedAt: '2026-03-11T15:00:00.001Z' }]);
});

test.each([
  { age: 'earlier', updatedAt: '2026-03-10T14:59:59.999Z', quantity: 1, status: 'pending' },
  { age: 'equal', updatedAt: NOW, quantity: 2, status: 'synced' },
  { age: 'later', updatedAt: TOMORROW, quantity: 2, status: 'synced' },
])('a pull whose updatedAt is $age leaves the record $status', async (example) => {
  const { store } = await createStore();
  const trade = buildTrade({ quantity: 1 });
  await store.saveRecords([trade]);

  await store.applyPulledRecords([{ ...trade, quantity: 2, updatedAt: example.updatedAt }], {});

  expect(store.getSnapshot().records.trade).toMatchObject([{ quantity: example.quantity }]);
  expect(store.getRecordStatus(trade)).toBe(example.status);
});

test('a renamed default portfolio replaces the seeded one after reopening', async () => {
  const { store, reopenStore } = await createStore();

  await store.saveRecords([{ ...DEFAULT_PORTFOLIO, name: 'Longo prazo' }]);

  expect((await reopenStore()).getSnapshot().records.portfolio).toMatchObject([
    { name: 'Longo prazo' },
  ]);
});

test('discarding a rename of the default portfolio restores the seeded one', async () => {
  const { store } = await createStore();
  await store.saveRecords([{ ...DEFAULT_PORTFOLIO, name: 'Longo prazo' }]);

  await store.discardRecord(store.listPendingRecords()[0]);

  expect(store.getSnapshot().records.portfolio).toEqual([DEFAULT_PORTFOLIO]);
});
