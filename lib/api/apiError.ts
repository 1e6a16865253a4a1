export type ApiErrorCode =
  /** No response, or none within the timeout. The server may have applied the request. */
  | 'network'
  | 'wrongCredentials'
  | 'accountExists'
  | 'invalidCode'
  | 'rateLimited'
  | 'invalidRequest'
  | 'unauthorized'
  | 'accountDeleted'
  | 'staleGeneration'
  | 'invalidRecords'
  | 'server'
  /** A failure on the device, such as a storage error. */
  | 'unexpected';

export interface InvalidRecord {
  /** Its index in the pushed array. */
  index: number;
  /** A dot path, such as `openingLosses.swing`. Null when the server names none. */
  field: string | null;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** For `invalidRecords`: the records that the server refused. */
  readonly invalidRecords: readonly InvalidRecord[];

  constructor(
    code: ApiErrorCode,
    details: { invalidRecords?: InvalidRecord[]; cause?: unknown } = {},
  ) {
    super(`API call failed with code "${code}"`, { cause: details.cause });
    this.code = code;
    this.invalidRecords = details.invalidRecords ?? [];
  }
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('unexpected', { cause: error });
}
