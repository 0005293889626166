import { randomUUID } from 'expo-crypto';

export const createId = (): string => randomUUID();
