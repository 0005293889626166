import { fileSharing } from './fileSharing/fileSharing';
import { secrets } from './secrets/secrets';
import { storage } from './storage/storage';

/** The platform adapters that the release entry and the dev entry share. */
export const deviceServices = { fileSharing, secrets, storage };
