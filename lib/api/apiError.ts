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

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** For `invalidRecords`: the indexes of the refused records in the pushed array. */
  readonly invalidIndexes: readonly number[];

  constructor(code: ApiErrorCode, details: { invalidIndexes?: number[]; cause?: unknown } = {}) {
    super(`API call failed with code "${code}"`, { cause: details.cause });
    this.code = code;
    this.invalidIndexes = details.invalidIndexes ?? [];
  }
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('unexpected', { cause: error });
}
