export const AAC_FRAME_LENGTH = 1024;

export const decodeFloats = (bytes: Buffer) => new Float32Array(new Uint8Array(bytes).buffer);

export const encodeFloats = (samples: Float32Array) =>
  Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);

export const concatenateFloats = (arrays: Float32Array[]) => decodeFloats(Buffer.concat(arrays.map(encodeFloats)));

export const measureRms = (samples: Float32Array) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
