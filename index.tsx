import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { Root } from '@/lib/Root';
import { createDeviceServices } from '@/lib/services/device/deviceServices';
import { startErrorReporter } from '@/lib/services/device/errorReporter';
import { deleteTemporaryFiles } from '@/lib/services/device/temporaryFiles';

const errorReporter = startErrorReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');

deleteTemporaryFiles(errorReporter);
const services = createDeviceServices(apiUrl, errorReporter);

registerRootComponent(() => <Root services={services} />);
