import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { Root } from '@/lib/Root';

import { createDevServices } from './services/devServices';

const services = createDevServices();

registerRootComponent(() => <Root services={services} />);
