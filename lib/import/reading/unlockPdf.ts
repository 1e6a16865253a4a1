import { ImportError } from '@/lib/import/errors';

interface UnlockOptions {
  /** Passwords that opened earlier files of the batch. One that opens this file is appended. */
  knownPasswords: string[];
  requestPassword(isRetry: boolean): Promise<string | null>;
}

/** Calls `read` with no password, then each known one, then requested ones until the user cancels. */
export async function unlockPdf<Result>(
  read: (password?: string) => Promise<Result>,
  { knownPasswords, requestPassword }: UnlockOptions,
): Promise<Result> {
  for (const password of [undefined, ...knownPasswords]) {
    const result = await read(password).catch(ignorePasswordError);
    if (result !== null) return result;
  }

  for (let isRetry = false; ; isRetry = true) {
    const password = await requestPassword(isRetry);
    if (password === null) throw new ImportError(isRetry ? 'wrongPassword' : 'passwordRequired');
    const result = await read(password).catch(ignorePasswordError);
    if (result !== null) {
      knownPasswords.push(password);
      return result;
    }
  }
}

export function isPasswordCode(code: ImportError['code']): boolean {
  return code === 'passwordRequired' || code === 'wrongPassword';
}

function ignorePasswordError(error: unknown): null {
  if (error instanceof ImportError && isPasswordCode(error.code)) return null;
  throw error;
}
