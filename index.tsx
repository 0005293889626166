import { registerRootComponent } from 'expo';
import { Root } from '@/app/Root';
import { startCrashReporter } from '@/services/crashReporter/startCrashReporter';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

// The default suits a web build behind the same reverse proxy as the server. A phone build needs an absolute URL.
const services: Services = {
  ...deviceServices,
  crashReporter: startCrashReporter(),
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '/api'
};

registerRootComponent(() => <Root services={services} />);
