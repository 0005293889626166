import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './app/getDevApiUrl';
import { createLocalPush } from './app/localPush';
import { sandboxBilling } from './app/sandboxBilling';

const services: Services = {
  ...deviceServices,
  apiUrl: getDevApiUrl(),
  billing: sandboxBilling,
  push: createLocalPush()
};

registerRootComponent(() => <Root services={services} />);
