import type { Api } from '@/lib/api/types';

import { createBackoffTimer } from './backoffTimer';

/** Subscribes to the server's change events and reconnects with backoff until unsubscribed. */
export function maintainChangeSubscription(
  api: Api,
  token: string,
  onChange: () => void,
): () => void {
  const reconnectTimer = createBackoffTimer(() => {
    unsubscribe = openSubscription();
  });
  const openSubscription = (): (() => void) =>
    api.subscribeToChanges(token, {
      onChange() {
        reconnectTimer.reset();
        onChange();
      },
      onClose: reconnectTimer.schedule,
    });
  let unsubscribe = openSubscription();

  return () => {
    reconnectTimer.reset();
    unsubscribe();
  };
}
