import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './app/getDevApiUrl';
import { sandboxBilling } from './app/sandboxBilling';

const services: Services = { ...deviceServices, apiUrl: getDevApiUrl(), billing: sandboxBilling };

registerRootComponent(() => <Root services={services} />);
