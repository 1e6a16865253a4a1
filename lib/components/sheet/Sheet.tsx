import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useSheetPresence } from './useSheetPresence';

export interface SheetProps extends SheetPanelProps {
  /** Runs after the sheet is dismissed: the time to open a share dialog or a file picker. */
  onClosed?: () => void;
}

/** Keeps the last open content during the exit animation, when callers have cleared their state. */
const RetainedContent = memo(
  function RetainedContent({ children }: { isRetained: boolean; children: ReactNode }) {
    return children;
  },
  (_previous, next) => next.isRetained,
);

export function Sheet({
  isOpen,
  onClose,
  onClosed,
  title,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const isPresent = useSheetPresence(isOpen, onClosed);
  const [retainedTitle, setRetainedTitle] = useState(title);
  if (isOpen && title !== retainedTitle) setRetainedTitle(title);
  if (!isPresent) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={retainedTitle}
      onRequestClose={() => onClose()}
    >
      {/* If collapsed while open, this view would reparent the native panel when it closes. */}
      <View collapsable={false} aria-hidden={!isOpen} style={isOpen ? styles.open : styles.closing}>
        <SheetPanel
          isOpen={isOpen}
          onClose={onClose}
          title={retainedTitle}
          footer={footer && <RetainedContent isRetained={!isOpen}>{footer}</RetainedContent>}
        >
          <RetainedContent isRetained={!isOpen}>{children}</RetainedContent>
        </SheetPanel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  open: { flex: 1 },
  closing: { flex: 1, pointerEvents: 'none' },
});
