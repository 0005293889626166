import { getDiagramBounds } from '@leeward/domain';

import { getFittedViewport } from '../../../components/genogram/canvas/viewport';
import { createGenogramChanges } from '../../../dev/server/sampleData/genogramSamples';

const BATCH_SIZE = 200;
const CAPTURE_INTERVAL_MS = 150;

export const uploadGenogram = async (server, { token }, genogram) => {
  const changes = createGenogramChanges(genogram, server.clock.now());
  for (let index = 0; index < changes.length; index += BATCH_SIZE) {
    const body = { cursor: null, changes: changes.slice(index, index + BATCH_SIZE) };
    const reply = await server.request('POST', '/sync', { token, body });
    if (reply.body.refused?.length !== 0) throw new Error(`POST /sync failed: ${JSON.stringify(reply.body)}`);
  }
};

export const getDiagram = (page) => page.getByRole('img', { name: /^Family diagram/ });

/** Returns the page position of a diagram point while `genogram` is fitted to the screen. */
export const getPagePoint = async (page, genogram, point) => {
  const area = await page.getByTestId('genogram-visible-area').boundingBox();
  const { x, y, scale } = getFittedViewport(getDiagramBounds(genogram.people), area);
  return { x: area.x + x + point.x * scale, y: area.y + y + point.y * scale };
};

/** Returns a screenshot of the canvas once two consecutive ones are equal, that is, once no animation runs. */
export const captureDiagram = async (page) => {
  const area = page.getByTestId('genogram-visible-area');
  let previous;
  let current = await page.screenshot({ clip: await area.boundingBox() });
  do {
    previous = current;
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    current = await page.screenshot({ clip: await area.boundingBox() });
  } while (!current.equals(previous));
  return current;
};

/** Counts the pixels of `png` that are close to `hexColor`. */
export const countPixels = (page, png: Buffer, hexColor: string): Promise<number> =>
  page.evaluate(
    async ({ base64, channels }) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        if (channels.every((value, index) => Math.abs(data[offset + index] - value) < 24)) pixelCount++;
      }
      return pixelCount;
    },
    { base64: png.toString('base64'), channels: [...Buffer.from(hexColor.slice(1), 'hex')] }
  );
