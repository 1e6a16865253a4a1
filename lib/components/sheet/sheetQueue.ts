import { durations } from '@/lib/theme/metrics';

/** Time for the native modal to be dismissed after its exit animation. */
const DISMISSAL_MARGIN = 80;
export const SHEET_CLOSE_DURATION = durations.sheetExit + DISMISSAL_MARGIN;

/** iOS ignores a modal presented while another is still on screen, so sheets open in sequence. */
export interface SheetQueue {
  markClosing: () => void;
  /** Runs `callback` once the last closed sheet is dismissed. Returns a function that cancels it. */
  runWhenIdle: (callback: () => void) => () => void;
}

export function createSheetQueue(): SheetQueue {
  let availableAt = 0;
  return {
    markClosing: () => {
      availableAt = Date.now() + SHEET_CLOSE_DURATION;
    },
    runWhenIdle: (callback) => {
      const delay = Math.min(availableAt - Date.now(), SHEET_CLOSE_DURATION);
      if (delay <= 0) {
        callback();
        return () => undefined;
      }
      const timer = setTimeout(callback, delay);
      return () => clearTimeout(timer);
    },
  };
}
