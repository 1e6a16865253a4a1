import { ApiError, type ApiErrorCode } from './apiError';
import type { components } from './schema.generated';

const REQUEST_TIMEOUT_MS = 10_000;

type ErrorBody = components['schemas']['ErrorBody'];

/** What openapi-fetch resolves to. `error` is plain text when a proxy answers for the server. */
interface FetchResult<Data> {
  data?: Data;
  error?: ErrorBody | string;
  response: Pick<Response, 'ok'>;
}

const ERROR_CODES: Record<ErrorBody['code'], ApiErrorCode> = {
  invalid_credentials: 'wrongCredentials',
  account_exists: 'accountExists',
  invalid_reset_code: 'invalidCode',
  rate_limited: 'rateLimited',
  invalid_request: 'invalidRequest',
  invalid_token: 'unauthorized',
  account_deleted: 'accountDeleted',
  stale_data_generation: 'staleGeneration',
  invalid_records: 'invalidRecords',
  service_unavailable: 'server',
};

/** Uses the body's `code`, not the status, so a proxy's own 401 cannot end the session. */
function createResponseError(body: ErrorBody | string | undefined): ApiError {
  if (!body || typeof body === 'string') return new ApiError('server');
  const code = ERROR_CODES[body.code] ?? 'server';
  if (code !== 'invalidRecords') return new ApiError(code);
  const invalidRecords = body.errors.flatMap(({ index, field }) =>
    index === null ? [] : { index, field },
  );
  return new ApiError(code, { invalidRecords });
}

/** The timeout covers the response body. React Native has no `AbortSignal.any` to combine signals. */
async function fetchWithTimeout<Result>(
  fetchResult: (signal: AbortSignal) => Promise<Result>,
  callerSignal: AbortSignal | undefined,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abortRequest);
  if (callerSignal?.aborted) abortRequest();
  try {
    return await fetchResult(controller.signal);
  } catch (error) {
    throw new ApiError('network', { cause: error });
  } finally {
    clearTimeout(timeoutId);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}

/** Resolves to the response body, or rejects with an `ApiError`. */
export async function sendRequest<Data>(
  fetchResult: (signal: AbortSignal) => Promise<FetchResult<Data>>,
  callerSignal?: AbortSignal,
): Promise<Data> {
  const { data, error, response } = await fetchWithTimeout(fetchResult, callerSignal);
  if (!response.ok) throw createResponseError(error);
  return data as Data;
}
