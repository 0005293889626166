import type { Services } from './types';

let registeredServices: Services | null = null;

export const registerServices = (services: Services): void => {
  registeredServices = services;
};

export const getServices = (): Services => {
  if (!registeredServices) throw new Error('getServices() was called before registerServices().');
  return registeredServices;
};
