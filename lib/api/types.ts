import type { Timestamp } from '@/lib/domain/dates';
import type { SyncRecord } from '@/lib/domain/records';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_PUSH_RECORD_COUNT = 500;

export interface Credentials {
  email: string;
  password: string;
}

export interface ResetConfirmation extends Credentials {
  code: string;
}

export interface User {
  id: string;
  email: string;
  createdAt: Timestamp;
}

export interface Session {
  token: string;
  user: User;
  /** Incremented by the server each time the user deletes all data. */
  dataGeneration: number;
}

export interface Authorization {
  token: string;
  signal?: AbortSignal;
}

export interface PullPage {
  records: SyncRecord[];
  /** An opaque cursor: the `since` of the next pull. */
  nextSince: string;
  hasMore: boolean;
  dataGeneration: number;
}

export interface ChangeListener {
  /** A pull is due: the subscription began, another device wrote, or the session ended. */
  onChange(): void;
  /** The connection was lost, and subscribing again may succeed. */
  onClose(): void;
}

/** The sync server. Every promise rejects with an `ApiError`. */
export interface Api {
  register(credentials: Credentials): Promise<Session>;
  login(credentials: Credentials): Promise<Session>;
  requestReset(email: string): Promise<void>;
  confirmReset(confirmation: ResetConfirmation): Promise<void>;
  logout(authorization: Authorization): Promise<void>;
  /** Stores all of `records` or none. */
  push(
    authorization: Authorization,
    records: readonly SyncRecord[],
    dataGeneration: number,
  ): Promise<void>;
  pull(authorization: Authorization, since: string | null): Promise<PullPage>;
  deleteData(authorization: Authorization): Promise<{ dataGeneration: number }>;
  deleteAccount(authorization: Authorization): Promise<void>;
  /** Returns the unsubscribe function. */
  subscribeToChanges(token: string, listener: ChangeListener): () => void;
}
