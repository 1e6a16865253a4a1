import type { ErrorReporter } from '@/lib/services/types';

export const noopErrorReporter: ErrorReporter = { reportError: () => undefined };
