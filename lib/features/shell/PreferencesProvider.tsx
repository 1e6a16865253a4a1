import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';

import { AmountVisibilityProvider } from '@/lib/components/AmountVisibility';
import { i18n, resolveLanguage } from '@/lib/i18n/i18n';
import { useSettings } from '@/lib/store/useSettings';
import { ThemeProvider } from '@/lib/theme/ThemeProvider';

/** Applies the stored appearance, language and amount visibility to `children`. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance, language, hideAmounts } = useSettings();

  useLayoutEffect(() => {
    void i18n.changeLanguage(resolveLanguage(language));
  }, [language]);

  return (
    <ThemeProvider appearance={appearance}>
      <AmountVisibilityProvider isHidden={hideAmounts}>{children}</AmountVisibilityProvider>
    </ThemeProvider>
  );
}
