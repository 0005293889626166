import { showToast } from '@/stores/toastStore';

import { getSaveErrorMessage } from './useRecords';

/** Reports a failed record write for an action that has no form to show the error in. */
export const showSaveError = (error: unknown): void =>
  showToast({ message: getSaveErrorMessage(error), isError: true });
