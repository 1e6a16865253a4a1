import type { QueryClient } from '@tanstack/react-query';

import { ApiError, toApiError } from '@/lib/api/apiError';
import type { Session } from '@/lib/api/types';
import type { RecordStore } from '@/lib/db/recordStore';
import { createSerialQueue } from '@/lib/db/serialQueue';
import type { Services } from '@/lib/services/types';
import type { AppStore } from '@/lib/store/appStore';
import { databaseStatusChanged, sessionEnded, sessionStarted } from '@/lib/store/sessionSlice';
import { syncStatusChanged } from '@/lib/store/syncSlice';
import { isSessionErrorCode, SyncEngine, type SessionErrorCode } from '@/lib/sync/syncEngine';

import { openUserStore } from './openUserStore';
import { loadSession, saveSession } from './sessionStorage';

export type SessionServices = Pick<
  Services,
  'api' | 'clock' | 'connectivity' | 'database' | 'errorReporter' | 'tokenStorage'
>;

type SessionEndReason = SessionErrorCode | 'signedOut';

interface UserData {
  store: RecordStore;
  syncEngine: SyncEngine;
}

/**
 * Ties the open database and the sync engine to the signed-in user. Changes of session run one at
 * a time, so one user's data is closed before the next user's opens.
 */
export class SessionManager {
  private readonly enqueue = createSerialQueue();
  private readonly services: SessionServices;
  private readonly appStore: AppStore;
  private readonly queryClient: QueryClient;
  private session: Session | null = null;
  private userData: UserData | null = null;

  constructor(services: SessionServices, appStore: AppStore, queryClient: QueryClient) {
    this.services = services;
    this.appStore = appStore;
    this.queryClient = queryClient;
  }

  /** Null unless the database is open. `appStore` is notified of every change to its contents. */
  findUserData(): UserData | null {
    return this.userData;
  }

  getUserData(): UserData {
    if (!this.userData) throw new Error('No user database is open');
    return this.userData;
  }

  /** Resumes the stored session without the network. */
  restoreSession(): Promise<void> {
    return this.enqueue(async () => {
      const session = await loadSession(this.services.tokenStorage).catch(() => {
        this.reportError('sessionReadFailed');
        return null;
      });
      if (session) await this.openUserData(session);
      else this.appStore.dispatch(sessionEnded({ expiredEmail: null }));
    });
  }

  startSession(session: Session): Promise<void> {
    return this.enqueue(async () => {
      await saveSession(this.services.tokenStorage, session);
      await this.openUserData(session);
    });
  }

  /** Keeps the user's database, so pending changes are pushed after the next sign-in. */
  async signOut(): Promise<void> {
    const session = this.getSession();
    await this.endSession(session, 'signedOut');
    // Signing out works offline: an unrevoked token is deleted locally and later expires.
    this.services.api.logout({ token: session.token }).catch(() => undefined);
  }

  deleteAllData(): Promise<void> {
    return this.runAuthorized(() => this.getUserData().syncEngine.deleteAllData());
  }

  /** One queued task, so a sign-out during the request cannot skip the database deletion. */
  deleteAccount(): Promise<void> {
    return this.runAuthorized((session) =>
      this.enqueue(async () => {
        await this.services.api.deleteAccount({ token: session.token });
        await this.removeSession(session, 'accountDeleted');
      }),
    );
  }

  /** Stops syncing and closes the database. The stored session stays. */
  close(): Promise<void> {
    return this.enqueue(() => this.closeUserData());
  }

  private getSession(): Session {
    if (!this.session) throw new ApiError('unauthorized');
    return this.session;
  }

  private async runAuthorized(request: (session: Session) => Promise<void>): Promise<void> {
    const session = this.getSession();
    try {
      await request(session);
    } catch (error) {
      const { code } = toApiError(error);
      if (isSessionErrorCode(code)) await this.endSession(session, code);
      throw error;
    }
  }

  private async openUserData(session: Session): Promise<void> {
    await this.closeUserData();
    this.session = session;
    this.appStore.dispatch(sessionStarted(session.user));
    try {
      const store = await openUserStore(this.services, session);
      const syncEngine = new SyncEngine({
        services: this.services,
        store,
        token: session.token,
        onStatusChange: (status) => this.appStore.dispatch(syncStatusChanged(status)),
        onSessionError: (code) => {
          this.endSession(session, code).catch(() => this.reportError('sessionEndFailed'));
        },
      });
      this.userData = { store, syncEngine };
      syncEngine.start();
      this.appStore.dispatch(databaseStatusChanged('ready'));
    } catch {
      this.reportError('openFailed');
      this.appStore.dispatch(databaseStatusChanged('error'));
    }
  }

  private async closeUserData(): Promise<void> {
    if (!this.userData) return;
    const { store, syncEngine } = this.userData;
    await syncEngine.stop();
    await store.close().catch(() => this.reportError('closeFailed'));
    this.userData = null;
  }

  private endSession(session: Session, reason: SessionEndReason): Promise<void> {
    return this.enqueue(() => this.removeSession(session, reason));
  }

  /** Ignores a late failure of a session that has already ended. */
  private async removeSession(session: Session, reason: SessionEndReason): Promise<void> {
    const { database, tokenStorage } = this.services;
    if (session !== this.session) return;
    if (reason === 'accountDeleted') {
      // The file is deleted before the token: after a crash in between, the next 401 repeats both.
      await this.closeUserData();
      await database.deleteDatabase(session.user.id).catch(() => this.reportError('wipeFailed'));
    }
    await tokenStorage.deleteToken();
    await this.closeUserData();
    this.session = null;
    this.queryClient.clear();
    const expiredEmail = reason === 'unauthorized' ? session.user.email : null;
    this.appStore.dispatch(sessionEnded({ expiredEmail }));
  }

  private reportError(code: string): void {
    this.services.errorReporter.reportError({ area: 'database', code });
  }
}
