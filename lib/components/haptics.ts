import * as Haptics from 'expo-haptics';

export type Haptic = 'selection' | 'impact' | 'success' | 'error' | 'none';

const HAPTIC_PLAYERS: Record<Haptic, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  none: () => Promise.resolve(),
};

export function playHaptic(haptic: Haptic): void {
  // The call rejects on a device with no vibration motor, which must not fail the action.
  HAPTIC_PLAYERS[haptic]().catch(() => undefined);
}

const MIN_TICK_INTERVAL = 55;
let lastTickTime = 0;

/** A selection tick for a continuous gesture, at most one every `MIN_TICK_INTERVAL` ms. */
export function playThrottledTick(): void {
  if (Date.now() - lastTickTime < MIN_TICK_INTERVAL) return;
  lastTickTime = Date.now();
  playHaptic('selection');
}
