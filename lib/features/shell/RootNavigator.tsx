import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useSession } from '@/lib/auth/useSession';
import { fontAssets } from '@/lib/theme/fonts';
import { useTheme } from '@/lib/theme/ThemeProvider';

import { useStackOptions } from './useStackOptions';

/** Shows the splash screen until the fonts and the session are loaded, then guards the routes. */
export function RootNavigator(): ReactElement | null {
  const { status } = useSession();
  const { colors, scheme } = useTheme();
  const stackOptions = useStackOptions();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
