import type { ServerContext } from '../context';
import type { Signer } from '../crypto/signer';
import { getPublicUrl, type RequestOrigin } from '../http/getPublicUrl';

export type MediaUrls = {
  /** Never expires, so that image caches and the content list's ETag stay valid. */
  getCoverUrl: (key: string) => string;
  getFileUrl: (key: string, expiresAt: Date) => string;
};

export const createMediaUrls = (context: ServerContext, request: RequestOrigin): MediaUrls => {
  const { signer } = context;
  const publicUrl = getPublicUrl(context, request);

  return {
    getCoverUrl: (key) => `${publicUrl}/covers/${key}?signature=${signer.sign(['cover', key])}`,
    getFileUrl: (key, expiresAt) => {
      const expires = String(expiresAt.getTime());
      return `${publicUrl}/files/${key}?expires=${expires}&signature=${signer.sign(['file', key, expires])}`;
    }
  };
};

export const verifyCoverSignature = (signer: Signer, key: string, signature: string): boolean =>
  signer.verify(['cover', key], signature);

export const verifyFileSignature = (signer: Signer, key: string, expires: string, signature: string): boolean =>
  signer.verify(['file', key, expires], signature);
