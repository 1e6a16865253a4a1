import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/lib/components/OverlayProvider';
import { i18n } from '@/lib/i18n/i18n';

function ComponentProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <OverlayProvider>{children}</OverlayProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component that needs no store, services or navigator, in Portuguese. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: ComponentProviders });
}
