type ReadableFile = {
  byteCount: number;
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
};

const MP4_EXTENSION = /\.(m4a|mp4)$/i;
const BOX_HEADER_BYTES = 8;
const MARKUP_PROBE_BYTES = 64;
const MARKUP_START = /^(\xef\xbb\xbf)?\s*</;

const decodeLatin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

/** An MP4 file is a sequence of length-prefixed boxes, so truncation shows without a checksum. */
const isCompleteMp4 = async ({ byteCount, readBytes }: ReadableFile): Promise<boolean> => {
  const boxTypes: string[] = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= byteCount) {
    const header = await readBytes(offset, BOX_HEADER_BYTES);
    const boxSize = new DataView(header.buffer, header.byteOffset).getUint32(0);
    if (boxSize < BOX_HEADER_BYTES) return false;
    boxTypes.push(decodeLatin1(header.subarray(4)));
    offset += boxSize;
  }
  return offset === byteCount && boxTypes.includes('moov') && boxTypes.includes('mdat');
};

const isBinaryFile = async ({ byteCount, readBytes }: ReadableFile): Promise<boolean> =>
  byteCount > 0 && !MARKUP_START.test(decodeLatin1(await readBytes(0, Math.min(byteCount, MARKUP_PROBE_BYTES))));

/** Rejects a truncated file, and the HTML page that a captive portal sends with status 200. */
export const validateMediaFile = async (fileName: string, file: ReadableFile): Promise<void> => {
  const isValid = MP4_EXTENSION.test(fileName) ? await isCompleteMp4(file) : await isBinaryFile(file);
  if (!isValid) throw new Error(`The response for fileName "${fileName}" is not a complete media file`);
};
