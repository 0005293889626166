import type { CrashReporter } from './crashReporter/types';
import type { DeviceLock } from './deviceLock/types';
import type { FileSharing } from './fileSharing/types';
import type { MediaFiles } from './mediaFiles/types';
import type { SecretStorage } from './secrets/types';
import type { KeyValueStorage } from './storage/types';
import type { Billing } from './billing';
import type { Push } from './push';

/** Everything that the app takes from outside. An entry point passes it to `Root`. */
export type Services = {
  apiUrl: string;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  fileSharing: FileSharing;
  mediaFiles: MediaFiles;
  deviceLock?: DeviceLock;
  crashReporter?: CrashReporter;
  billing?: Billing;
  push?: Push;
};
