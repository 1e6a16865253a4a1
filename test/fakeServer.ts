import { randomInt, randomUUID } from 'node:crypto';

import isDeepEqual from 'fast-deep-equal';

import { ApiError } from '@/lib/api/apiError';
import {
  MAX_PASSWORD_LENGTH,
  MAX_PUSH_RECORD_COUNT,
  MIN_PASSWORD_LENGTH,
  type ChangeListener,
  type Credentials,
  type PullPage,
  type ResetConfirmation,
  type Session,
  type User,
} from '@/lib/api/types';
import { parseRecord, type InvalidRecordError } from '@/lib/domain/recordSchema';
import { getRecordKey } from '@/lib/domain/recordSet';
import type { SyncRecord } from '@/lib/domain/records';

const PULL_PAGE_SIZE = 1000;
const ACCOUNT_CREATED_AT = '2026-03-02T12:00:00.000Z';

interface Account {
  user: User;
  password: string;
  resetCode: string | null;
  dataGeneration: number;
  lastSyncedAt: number;
  /** In `syncedAt` order. */
  rows: Map<string, { record: SyncRecord; syncedAt: number }>;
  isDeleted: boolean;
}

function findInvalidField(record: SyncRecord): string | null {
  try {
    parseRecord(record);
    return null;
  } catch (error) {
    return (error as InvalidRecordError).field;
  }
}

function assertValidPassword({ length }: string): void {
  if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    throw new ApiError('invalidRequest');
  }
}

function storeRecord(account: Account, pushed: SyncRecord): void {
  const key = getRecordKey(pushed);
  const stored = account.rows.get(key)?.record;
  if (isDeepEqual(stored, pushed)) return;
  const record = stored && stored.updatedAt >= pushed.updatedAt ? stored : pushed;
  account.lastSyncedAt += 1;
  account.rows.delete(key);
  account.rows.set(key, { record, syncedAt: account.lastSyncedAt });
}

/** The sync server's rules in memory. Several fake APIs can share one, as devices do. */
export class FakeServer {
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();
  private readonly tokensByListener = new Map<ChangeListener, string>();

  register({ email, password }: Credentials): Session {
    assertValidPassword(password);
    if (this.findAccount(email)) throw new ApiError('accountExists');
    const user = {
      id: randomUUID(),
      email: email.trim().toLowerCase(),
      createdAt: ACCOUNT_CREATED_AT,
    };
    this.accountsByEmail.set(user.email, {
      user,
      password,
      resetCode: null,
      dataGeneration: 1,
      lastSyncedAt: 0,
      rows: new Map(),
      isDeleted: false,
    });
    return this.login({ email, password });
  }

  login({ email, password }: Credentials): Session {
    const account = this.findAccount(email);
    if (account?.password !== password) throw new ApiError('wrongCredentials');
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, user: account.user, dataGeneration: account.dataGeneration };
  }

  requestReset(email: string): void {
    const account = this.findAccount(email);
    if (account) account.resetCode = String(randomInt(100_000, 1_000_000));
  }

  getResetCode(email: string): string | null {
    return this.findAccount(email)?.resetCode ?? null;
  }

  confirmReset({ email, code, password }: ResetConfirmation): void {
    assertValidPassword(password);
    const account = this.findAccount(email);
    if (account?.resetCode !== code) throw new ApiError('invalidCode');
    account.password = password;
    account.resetCode = null;
    for (const [token, owner] of this.accountsByToken) {
      if (owner === account) this.logout(token);
    }
  }

  logout(token: string): void {
    this.authenticate(token);
    this.accountsByToken.delete(token);
  }

  push(
    token: string,
    records: readonly SyncRecord[],
    dataGeneration: number,
    isRefused: (record: SyncRecord) => boolean,
  ): void {
    const account = this.authenticate(token);
    if (records.length > MAX_PUSH_RECORD_COUNT) throw new ApiError('invalidRequest');
    const invalidRecords = records.flatMap((record, index) => {
      const field = findInvalidField(record);
      return field !== null || isRefused(record) ? { index, field } : [];
    });
    if (invalidRecords.length > 0) throw new ApiError('invalidRecords', { invalidRecords });
    if (dataGeneration !== account.dataGeneration) throw new ApiError('staleGeneration');

    for (const record of records) storeRecord(account, parseRecord(record));
    this.notifyOtherSessions(token);
  }

  pull(token: string, since: string | null): PullPage {
    const { rows, dataGeneration } = this.authenticate(token);
    const sinceTime = since === null ? 0 : Date.parse(since);
    const newRows = [...rows.values()].filter(({ syncedAt }) => syncedAt > sinceTime);
    const page = newRows.slice(0, PULL_PAGE_SIZE);
    return {
      records: page.map(({ record }) => parseRecord(record)),
      nextSince: new Date(page.at(-1)?.syncedAt ?? sinceTime).toISOString(),
      hasMore: newRows.length > page.length,
      dataGeneration,
    };
  }

  deleteData(token: string): { dataGeneration: number } {
    const account = this.authenticate(token);
    account.rows.clear();
    account.dataGeneration += 1;
    this.notifyOtherSessions(token);
    return { dataGeneration: account.dataGeneration };
  }

  deleteAccount(token: string): void {
    const account = this.authenticate(token);
    account.isDeleted = true;
    this.accountsByEmail.delete(account.user.email);
    this.notifyOtherSessions(token);
  }

  subscribe(token: string, listener: ChangeListener): () => void {
    this.tokensByListener.set(listener, token);
    return () => this.tokensByListener.delete(listener);
  }

  private findAccount(email: string): Account | undefined {
    return this.accountsByEmail.get(email.trim().toLowerCase());
  }

  private authenticate(token: string): Account {
    const account = this.accountsByToken.get(token);
    if (!account) throw new ApiError('unauthorized');
    if (account.isDeleted) throw new ApiError('accountDeleted');
    return account;
  }

  private notifyOtherSessions(writerToken: string): void {
    const account = this.accountsByToken.get(writerToken);
    for (const [listener, token] of this.tokensByListener) {
      if (token !== writerToken && this.accountsByToken.get(token) === account) listener.onChange();
    }
  }
}
