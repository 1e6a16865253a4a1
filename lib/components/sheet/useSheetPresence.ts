import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSheetQueue } from '@/lib/components/OverlayProvider';
import { durations } from '@/lib/theme/metrics';

import { DISMISSAL_MARGIN, SHEET_CLOSE_DURATION } from './sheetQueue';

/** True from when the sheet may be presented until its exit animation has ended. */
export function useSheetPresence(isOpen: boolean, onClosed?: () => void): boolean {
  const sheetQueue = useSheetQueue();
  const [isPresent, setIsPresent] = useState(false);
  const hasOpenedRef = useRef(false);
  const onClosedRef = useRef(onClosed);

  useEffect(() => {
    onClosedRef.current = onClosed;
  });

  useEffect(() => {
    if (!isOpen) return;
    hasOpenedRef.current = true;
    Keyboard.dismiss();
    const cancelOpening = sheetQueue.runWhenIdle(() => setIsPresent(true));
    // React runs every cleanup of a commit before its effects, so the next sheet sees this block.
    return () => {
      cancelOpening();
      sheetQueue.blockFor(SHEET_CLOSE_DURATION);
    };
  }, [isOpen, sheetQueue]);

  useEffect(() => {
    if (isOpen || !hasOpenedRef.current) return;
    let closedTimer: ReturnType<typeof setTimeout> | undefined;
    const unmountTimer = setTimeout(() => {
      setIsPresent(false);
      // The margin starts here, because a busy JavaScript thread runs overdue timers back to back.
      sheetQueue.blockFor(DISMISSAL_MARGIN);
      closedTimer = setTimeout(() => onClosedRef.current?.(), DISMISSAL_MARGIN);
    }, durations.sheetExit);
    return () => {
      clearTimeout(unmountTimer);
      clearTimeout(closedTimer);
    };
  }, [isOpen, sheetQueue]);

  return isPresent;
}
