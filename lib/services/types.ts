import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Api } from '@/lib/api/types';
import type { DatabaseService } from '@/lib/db/executor';

export interface Clock {
  now(): Date;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface PickedFile {
  name: string;
  /** In bytes. Lets a caller refuse an oversized file without reading it. */
  size: number;
  /** Call it once: a phone deletes its copy of the file after the read. */
  readBytes(): Promise<Uint8Array>;
}

export type PickableFileType = 'note' | 'spreadsheet' | 'export';

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(fileType: PickableFileType): Promise<PickedFile[]>;
}

export interface FileSharing {
  shareJson(fileName: string, json: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  shareImage(fileName: string, view: RefObject<View | null>): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
  /** The route that opens when the user taps the notification. */
  path: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Calls `listener` with the `path` of each tapped notification. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

/** Has no free-text field, which keeps personal and financial data out of a report. */
export interface ErrorReport {
  area: 'sync' | 'import' | 'database' | 'render' | 'sharing' | 'notifications';
  code: string;
  layout?: string;
  page?: number;
}

export interface ErrorReporter {
  reportError(report: ErrorReport): void;
}

/** The dependencies that differ by environment. `Root` receives them from the entry point. */
export interface Services {
  api: Api;
  clock: Clock;
  connectivity: Connectivity;
  database: DatabaseService;
  errorReporter: ErrorReporter;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  notifications: Notifications;
  tokenStorage: TokenStorage;
}
