import { Platform } from 'react-native';
import Constants from 'expo-constants';

/** The dev server runs on the computer that serves the bundle, which a phone reaches by its network address. */
export const getDevApiUrl = (): string => {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const hostname = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
};
