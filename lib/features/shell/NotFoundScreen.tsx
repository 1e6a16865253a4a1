import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { PORTFOLIO_PATH } from './routes';

export function NotFoundScreen(): ReactElement {
  return <Redirect href={PORTFOLIO_PATH} />;
}
