import { deviceLock } from './deviceLock/deviceLock';
import { fileSharing } from './fileSharing/fileSharing';
import { mediaFiles } from './mediaFiles/mediaFiles';
import { secrets } from './secrets/secrets';
import { storage } from './storage/storage';

/** The platform adapters that the release entry and the dev entry share. */
export const deviceServices = { deviceLock, fileSharing, mediaFiles, secrets, storage };
