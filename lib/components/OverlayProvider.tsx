import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { createSheetQueue, type SheetQueue } from '@/lib/components/sheet/sheetQueue';
import { durations } from '@/lib/theme/metrics';

import { playHaptic } from './haptics';
import { Toast, type ToastContent } from './Toast';

type ShowToast = (message: string, tone?: ToastContent['tone']) => void;

interface Overlays {
  showToast: ShowToast;
  sheetQueue: SheetQueue;
}

const OverlayContext = createContext<Overlays | null>(null);

const TOAST_HAPTICS = { neutral: 'none', gain: 'success', loss: 'error' } as const;

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [overlays] = useState<Overlays>(() => ({
    sheetQueue: createSheetQueue(),
    showToast: (message, tone = 'gain') => {
      setToast({ message, tone });
      playHaptic(TOAST_HAPTICS[tone]);
      AccessibilityInfo.announceForAccessibility(message);
    },
  }));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), durations.toastVisible);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <OverlayContext value={overlays}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </OverlayContext>
  );
}

function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) throw new Error('Toasts and sheets require an OverlayProvider ancestor.');
  return overlays;
}

export function useToast(): { showToast: ShowToast } {
  return useOverlays();
}

export function useSheetQueue(): SheetQueue {
  return useOverlays().sheetQueue;
}
