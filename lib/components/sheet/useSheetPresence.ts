import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSheetQueue } from '@/lib/components/OverlayProvider';
import { durations } from '@/lib/theme/metrics';

import { SHEET_CLOSE_DURATION } from './sheetQueue';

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
    // React runs every cleanup of a commit before its effects, so the next sheet sees this mark.
    return () => {
      cancelOpening();
      sheetQueue.markClosing();
    };
  }, [isOpen, sheetQueue]);

  useEffect(() => {
    if (isOpen || !hasOpenedRef.current) return;
    const unmountTimer = setTimeout(() => setIsPresent(false), durations.sheetExit);
    const closedTimer = setTimeout(() => onClosedRef.current?.(), SHEET_CLOSE_DURATION);
    return () => {
      clearTimeout(unmountTimer);
      clearTimeout(closedTimer);
    };
  }, [isOpen]);

  return isPresent;
}
