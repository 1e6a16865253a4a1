import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import initSqlJs from 'sql.js';

import { saveSession } from '@/lib/auth/sessionStorage';
import { useConfirmReset, useSignIn, useSignOut } from '@/lib/auth/useAccountMutations';
import { useSession } from '@/lib/auth/useSession';
import { parseExport } from '@/lib/domain/export/exportFile';
import { DEFAULT_PORTFOLIO_ID } from '@/lib/domain/records';
import { toTombstone } from '@/lib/domain/recordSet';
import { ServicesProvider } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';
import { useUpdateFilters } from '@/lib/store/useFilters';
import { useSettings, useUpdateSettings } from '@/lib/store/useSettings';
import { useRecordSyncStatus, useSyncStatus } from '@/lib/sync/useSyncStatus';
import { buildPortfolio, buildTrade } from '@/test/builders';
import { TEST_CREDENTIALS } from '@/test/fakeApi';
import { TestDevice } from '@/test/testDevice';

import { DataProvider } from './DataProvider';
import { useCalculation } from './useCalculation';
import { useExportData } from './useExportData';
import { useRecords } from './useRecords';
import { useRecordsStatus } from './useRecordsStatus';
import { useSaveRecords } from './useSaveRecords';
import { useSelectedPortfolio } from './useSelectedPortfolio';
import { useToday } from './useToday';

const TRADE = buildTrade();

function useDataHooks() {
  return {
    session: useSession(),
    signIn: useSignIn(),
    signOut: useSignOut(),
    confirmReset: useConfirmReset(),
    records: useRecords(),
    recordsStatus: useRecordsStatus(),
    calculations: [useCalculation(), useCalculation()],
    writer: useSaveRecords(),
    exportData: useExportData(),
    syncStatus: useSyncStatus(),
    tradeStatus: useRecordSyncStatus(TRADE),
    selectedPortfolio: useSelectedPortfolio(),
    updateFilters: useUpdateFilters(),
    settings: useSettings(),
    updateSettings: useUpdateSettings(),
    today: useToday(),
  };
}

async function renderDataHooks(device: TestDevice, status = 'ready') {
  const fileSharing = { shareJson: jest.fn() };
  const services = { ...device.services, fileSharing } as unknown as Services;
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesProvider services={services}>
      <DataProvider>{children}</DataProvider>
    </ServicesProvider>
  );
  const { result, unmount } = renderHook(useDataHooks, { wrapper });
  await waitFor(() =>
    expect([result.current.session.status, result.current.recordsStatus.status]).toContain(status),
  );
  return { result, unmount, fileSharing };
}

async function createSignedInDevice() {
  const device = new TestDevice();
  await saveSession(device.services.tokenStorage, device.server.register(TEST_CREDENTIALS));
  return device;
}

function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener('active')));
}

// WebAssembly compiles in real time, which does not elapse in `waitFor` under fake timers.
beforeAll(() => initSqlJs());

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('a wrong password gives a typed error', async () => {
  const { result } = await renderDataHooks(new TestDevice(), 'signedOut');

  act(() => result.current.signIn.mutate(TEST_CREDENTIALS));

  await waitFor(() => expect(result.current.signIn.error?.code).toBe('wrongCredentials'));
});

test('confirming a reset signs in with the new password', async () => {
  const device = new TestDevice();
  const { email } = device.server.register(TEST_CREDENTIALS).user;
  device.server.requestReset(email);
  const code = String(device.api.getResetCode(email));
  const { result } = await renderDataHooks(device, 'signedOut');

  act(() => result.current.confirmReset.mutate({ email, code, password: 'new password' }));

  await waitFor(() => expect(result.current.recordsStatus.status).toBe('ready'));
  expect(result.current.session.user?.email).toBe(email);
});

test('a trade saved offline shows as pending until the device reconnects', async () => {
  const device = await createSignedInDevice();
  const { result } = await renderDataHooks(device);
  act(() => device.setOnline(false));

  await act(() => result.current.writer.saveRecords([TRADE]));
  expect(result.current).toMatchObject({ syncStatus: { pendingCount: 1 }, tradeStatus: 'pending' });
  await act(async () => device.setOnline(true));

  await waitFor(() => expect(result.current.syncStatus.pendingCount).toBe(0));
  expect(result.current.tradeStatus).toBe('synced');
});

test('a save updates one calculation that all callers share', async () => {
  const { result } = await renderDataHooks(await createSignedInDevice());

  await act(() => result.current.writer.saveRecords([TRADE]));

  const [first, second] = result.current.calculations;
  expect(first.ledger.positions).toMatchObject([{ ticker: 'PETR4', quantity: 100 }]);
  expect(second).toBe(first);
});

test('signing out removes the records from the hooks', async () => {
  const { result } = await renderDataHooks(await createSignedInDevice());
  await act(() => result.current.writer.saveRecords([TRADE]));

  act(() => result.current.signOut.mutate());

  await waitFor(() => expect(result.current.session.status).toBe('signedOut'));
  expect(result.current.records.trade).toEqual([]);
});

test('a device that is offline before its first download is usable but incomplete', async () => {
  const device = await createSignedInDevice();
  device.setOnline(false);

  const { result } = await renderDataHooks(device);

  expect(result.current.recordsStatus.isIncomplete).toBe(true);
});

test('the pages of an unfinished first sync are not calculated', async () => {
  const device = await createSignedInDevice();
  const pull = device.api.pull;
  jest.spyOn(device.api, 'pull').mockImplementation(async (authorization, since) => {
    if (since !== null) return new Promise(() => undefined);
    const emptyPage = await pull(authorization, since);
    return { ...emptyPage, records: [TRADE], nextSince: TRADE.updatedAt, hasMore: true };
  });

  const { result } = await renderDataHooks(device, 'firstSync');
  await waitFor(() => expect(result.current.records.trade).toEqual([TRADE]));

  expect(result.current.calculations[0].trades).toEqual([]);
});

test('returning to the foreground syncs', async () => {
  const device = await createSignedInDevice();
  await renderDataHooks(device);
  const pull = jest.spyOn(device.api, 'pull');

  await returnToForeground();

  expect(pull).toHaveBeenCalledTimes(1);
});

test('today changes at midnight in São Paulo', async () => {
  const device = await createSignedInDevice();
  jest.setSystemTime(new Date('2026-03-11T02:59:00.000Z'));
  device.services.clock.now = () => new Date();
  const { result } = await renderDataHooks(device);
  expect(result.current.today).toBe('2026-03-10');

  await act(() => jest.advanceTimersByTimeAsync(62_000));

  expect(result.current.today).toBe('2026-03-11');
});

test('an offline export includes pending changes', async () => {
  const device = await createSignedInDevice();
  device.setOnline(false);
  const { result, fileSharing } = await renderDataHooks(device);
  await act(() => result.current.writer.saveRecords([TRADE]));

  act(() => result.current.exportData.mutate());

  await waitFor(() => expect(result.current.exportData.isSuccess).toBe(true));
  const [fileName, json] = fileSharing.shareJson.mock.calls[0];
  expect(fileName).toBe('darfeito-2026-03-10.json');
  expect(parseExport(json).records).toContainEqual(expect.objectContaining({ id: TRADE.id }));
});

test('the default portfolio is selected after the selected one is deleted', async () => {
  const { result } = await renderDataHooks(await createSignedInDevice());
  const portfolio = buildPortfolio();
  await act(() => result.current.writer.saveRecords([portfolio]));
  act(() => result.current.updateFilters({ selectedPortfolioId: portfolio.id }));

  await act(() => result.current.writer.saveRecords([toTombstone(portfolio)]));

  expect(result.current.selectedPortfolio.id).toBe(DEFAULT_PORTFOLIO_ID);
});

test('settings survive a relaunch', async () => {
  const firstLaunch = await renderDataHooks(new TestDevice(), 'signedOut');
  act(() => firstLaunch.result.current.updateSettings({ appearance: 'dark' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  firstLaunch.unmount();

  const { result } = await renderDataHooks(new TestDevice(), 'signedOut');

  expect(result.current.settings.appearance).toBe('dark');
});
