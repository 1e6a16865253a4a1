import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { Root } from '@/lib/Root';

import { emulateFontScale } from './fontScale';
import { keepInactiveScreenLayout } from './inactiveScreens';
import { createDevServices } from './services/devServices';

if (Platform.OS === 'web') {
  keepInactiveScreenLayout();
  emulateFontScale();
  // Lets a browser spec visit many screens with one page load.
  Object.assign(window, { router });
}
const services = createDevServices();

registerRootComponent(() => <Root services={services} />);
