import { imageDimensionsFromData } from 'image-dimensions';

import { LIMITS } from '../../../../core/limits';
import { PageError } from '../../../reader/layout/failures';

import { emptyGray, type Gray } from './picture/gray';

type Drawing = OffscreenCanvasRenderingContext2D;

/** Draws a photo upright and no longer than `size`. Its header is checked before any pixel is decoded. */
export async function drawPhoto(photo: Blob, size: number): Promise<Drawing> {
  if (photo.size > LIMITS.fileBytes) throw new PageError('tooManyBytes');
  const stated = imageDimensionsFromData(
    new Uint8Array(await photo.arrayBuffer()),
  );
  if (!stated) throw new PageError('corrupt');
  if (stated.width * stated.height > LIMITS.filePixels)
    throw new PageError('tooManyPixels');

  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(1, size / Math.max(bitmap.width, bitmap.height));
  const drawing = whiteSheet(bitmap.width * scale, bitmap.height * scale);
  drawing.imageSmoothingQuality = 'medium';
  drawing.drawImage(bitmap, 0, 0, drawing.canvas.width, drawing.canvas.height);
  bitmap.close();
  return drawing;
}

export function emptySheet(width: number, height: number): Drawing {
  const drawing = new OffscreenCanvas(
    Math.ceil(width),
    Math.ceil(height),
  ).getContext('2d', { willReadFrequently: true });
  if (!drawing) throw new PageError('tooManyPixels');
  return drawing;
}

function whiteSheet(width: number, height: number): Drawing {
  const drawing = emptySheet(width, height);
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, drawing.canvas.width, drawing.canvas.height);
  return drawing;
}

/** Uses the drawing up: its memory is freed at once. */
export function toGray(drawing: Drawing): Gray {
  const { width, height } = drawing.canvas;
  const colours = new DataView(
    drawing.getImageData(0, 0, width, height).data.buffer,
  );
  drawing.canvas.width = 0;
  const { data } = emptyGray(width, height);
  for (let at = 0; at < data.length; at++) {
    const colour = colours.getInt32(4 * at, true);
    data[at] =
      (77 * (colour & 255) +
        150 * ((colour >> 8) & 255) +
        29 * ((colour >> 16) & 255) +
        128) >>
      8;
  }
  return { width, height, data };
}
