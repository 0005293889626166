import { create } from 'zustand';
import { getErrorMessage } from '@/utils/errorMessages';

type Toast = { message: string; isError?: boolean; action?: { label: string; onPress: () => void } };

/** A queue, because the toast library is in the deferred chunk and Home can show a toast before that has loaded. */
export const useToastStore = create<{ queue: Toast[] }>(() => ({ queue: [] }));

export const showToast = (toast: Toast): void => useToastStore.setState(({ queue }) => ({ queue: [...queue, toast] }));

export const showErrorToast = (error: unknown): void => showToast({ message: getErrorMessage(error), isError: true });
