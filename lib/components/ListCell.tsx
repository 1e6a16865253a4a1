import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * A phone delivers layout events asynchronously, so one can arrive after a filter has removed its
 * row. FlashList throws on the stale index (Shopify/flash-list#2291), which ends the app.
 */
export function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const isMountedRef = useRef(false);

  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (isMountedRef.current) onLayout?.(event);
      }}
    />
  );
}
