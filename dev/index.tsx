import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/root';
import type { Services } from '@/services/services';

// Each module imports libraries that throw on the other's platform, so only one may load.
function createServices(): Services {
  /* eslint-disable @typescript-eslint/no-require-imports -- see above */
  return Platform.OS === 'web'
    ? require('./preview/preview-services').createPreviewServices()
    : require('./phone-services').createPhoneServices();
  /* eslint-enable @typescript-eslint/no-require-imports */
}

const services = createServices();

registerRootComponent(() => <Root services={services} />);
