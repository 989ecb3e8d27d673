import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/root';

import { createPreviewServices } from './preview/preview-services';

const services = createPreviewServices();

registerRootComponent(() => <Root services={services} />);
