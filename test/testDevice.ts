import { QueryClient } from '@tanstack/react-query';

import { SessionManager, type SessionServices } from '@/lib/auth/sessionManager';
import type { RecordDraft } from '@/lib/domain/records';
import type { ErrorReport } from '@/lib/services/types';
import { createAppStore } from '@/lib/store/appStore';

import { createFakeApi, TEST_CREDENTIALS } from './fakeApi';
import { createFakeConnectivity, createMemoryTokenStorage } from './fakeDeviceServices';
import { FakeServer } from './fakeServer';
import { createSqlJsDatabaseService } from './sqlJsDatabase';

const UNUSED_STORAGE = {
  getItem: async () => null,
  setItem: async () => undefined,
  removeItem: async () => undefined,
};

const openDevices = new Set<TestDevice>();

/** The app's data layer without React, on real SQLite and the fake API. */
export class TestDevice {
  readonly api;
  readonly database = createSqlJsDatabaseService();
  readonly errorReports: ErrorReport[] = [];
  readonly services: SessionServices;
  appStore = createAppStore(UNUSED_STORAGE);
  sessionManager: SessionManager;
  private readonly connectivity;

  constructor(readonly server = new FakeServer()) {
    this.api = createFakeApi(server);
    this.connectivity = createFakeConnectivity(this.api);
    this.services = {
      api: this.api,
      database: this.database,
      clock: { now: () => new Date('2026-03-10T15:00:00.000Z') },
      errorReporter: { reportError: (report) => this.errorReports.push(report) },
      connectivity: this.connectivity,
      tokenStorage: createMemoryTokenStorage(),
    };
    this.sessionManager = new SessionManager(this.services, this.appStore, new QueryClient());
    openDevices.add(this);
  }

  get syncEngine() {
    return this.sessionManager.getUserData().syncEngine;
  }

  get records() {
    return this.sessionManager.getUserData().store.getSnapshot().records;
  }

  get syncStatus() {
    return this.appStore.getState().sync;
  }

  get session() {
    return this.appStore.getState().session;
  }

  async register(credentials = TEST_CREDENTIALS) {
    await this.sessionManager.startSession(await this.api.register(credentials));
    await this.syncEngine.syncNow();
  }

  async signIn(credentials = TEST_CREDENTIALS) {
    await this.sessionManager.startSession(await this.api.login(credentials));
    await this.syncEngine.syncNow();
  }

  async saveAndSync(drafts: readonly RecordDraft[]) {
    await this.syncEngine.saveRecords(drafts);
    await this.syncEngine.syncNow();
  }

  setOnline(isOnline: boolean) {
    this.connectivity.setOnline(isOnline);
  }

  /** Keeps only what is on disk: the databases and the stored session. */
  async restart() {
    await this.sessionManager.close();
    this.appStore = createAppStore(UNUSED_STORAGE);
    this.sessionManager = new SessionManager(this.services, this.appStore, new QueryClient());
    await this.sessionManager.restoreSession();
  }

  /** Resolves once Redux reaches a state that satisfies `condition`, without starting a sync. */
  waitUntil(condition: () => boolean) {
    return new Promise<void>((resolve) => {
      const resolveIfSatisfied = () => {
        if (!condition()) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = this.appStore.subscribe(resolveIfSatisfied);
      resolveIfSatisfied();
    });
  }
}

export async function createRegisteredDevice() {
  const device = new TestDevice();
  await device.register();
  return device;
}

/** Signs in to the account of `firstDevice`. */
export async function createSecondDevice(firstDevice: TestDevice) {
  const device = new TestDevice(firstDevice.server);
  await device.signIn();
  return device;
}

export function listServerRecords({ server }: TestDevice, credentials = TEST_CREDENTIALS) {
  return server.pull(server.login(credentials).token, null).records;
}

export async function closeDevices() {
  await Promise.all([...openDevices].map((device) => device.sessionManager.close()));
  openDevices.clear();
}
