import { useEffect, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

import { durations } from '@/lib/theme/metrics';

interface AutoFocusProps {
  ref: RefObject<TextInput | null>;
  autoFocus: boolean;
}

/**
 * Returns the props for a `TextInput`. Android applies `autoFocus` before a sheet's window has the
 * focus and then opens no keyboard, so there the input is focused after the enter animation.
 */
export function useAutoFocus(autoFocus: boolean, outerRef?: Ref<TextInput>): AutoFocusProps {
  const inputRef = useRef<TextInput>(null);
  const isDeferred = autoFocus && Platform.OS === 'android';

  useImperativeHandle<TextInput | null, TextInput | null>(outerRef, () => inputRef.current, []);

  useEffect(() => {
    if (!isDeferred) return;
    const timer = setTimeout(() => inputRef.current?.focus(), durations.sheetEnter);
    return () => clearTimeout(timer);
  }, [isDeferred]);

  return { ref: inputRef, autoFocus: autoFocus && !isDeferred };
}
