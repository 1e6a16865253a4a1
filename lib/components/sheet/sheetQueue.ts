import { durations } from '@/lib/theme/metrics';

/** Time for the native modal to be dismissed after it unmounts. */
export const DISMISSAL_MARGIN = 80;
export const SHEET_CLOSE_DURATION = durations.sheetExit + DISMISSAL_MARGIN;

/** iOS ignores a modal presented while another is still on screen, so sheets open in sequence. */
export interface SheetQueue {
  /** Keeps the queue busy for the next `duration` ms. */
  blockFor: (duration: number) => void;
  /** Runs `callback` once every block has expired. Returns a function that cancels it. */
  runWhenIdle: (callback: () => void) => () => void;
}

export function createSheetQueue(): SheetQueue {
  const pendingCallbacks = new Set<() => void>();
  let blockCount = 0;

  function releaseBlock(): void {
    blockCount -= 1;
    if (blockCount > 0) return;
    const callbacks = [...pendingCallbacks];
    pendingCallbacks.clear();
    callbacks.forEach((callback) => callback());
  }

  return {
    blockFor: (duration) => {
      blockCount += 1;
      setTimeout(releaseBlock, duration);
    },
    runWhenIdle: (callback) => {
      if (blockCount === 0) callback();
      else pendingCallbacks.add(callback);
      return () => void pendingCallbacks.delete(callback);
    },
  };
}
