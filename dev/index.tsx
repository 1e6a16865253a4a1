import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/lib/Root';

import { emulateFontScale } from './fontScale';
import { keepInactiveScreenLayout } from './inactiveScreens';
import { createDevServices } from './services/devServices';

if (Platform.OS === 'web') {
  keepInactiveScreenLayout();
  emulateFontScale();
}
const services = createDevServices();

registerRootComponent(() => <Root services={services} />);
