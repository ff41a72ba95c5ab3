import { drawPhoto } from './decode';

const THUMBNAIL_SIZE = 240;

let queue: Promise<unknown> = Promise.resolve();

/** One at a time, since a decoded photo takes some 50 MB. Null if it cannot be shown. */
export function thumbnailOf(uri: string): Promise<string | null> {
  const thumbnail = queue.then(() => draw(uri)).catch(() => null);
  queue = thumbnail;
  return thumbnail;
}

async function draw(uri: string): Promise<string> {
  const { canvas } = await drawPhoto(
    await (await fetch(uri)).blob(),
    THUMBNAIL_SIZE,
  );
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg' }),
  );
}
