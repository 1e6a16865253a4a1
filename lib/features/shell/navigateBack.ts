import { router } from 'expo-router';

import { PORTFOLIO_PATH } from './routes';

/** A screen that was opened by a link or a notification can be the only one in the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(PORTFOLIO_PATH);
}
