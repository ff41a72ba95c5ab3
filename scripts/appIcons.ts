import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

import { LIGHT } from '../src/constants/theme';

// On a 100-unit square, as in web/public/icon.svg and Android's vector drawables.
const PLATE = `<circle cx="50" cy="50" r="33" fill="${LIGHT.card}"/>
  <path d="M36 40h28v7H36zm0 13h28v7H36z" fill="${LIGHT.summary}"/>`;

const IOS = 'ios/Denk/Images.xcassets';
const LAUNCH_MARK_POINTS = 96;
const LAUNCHER_SIZES = { m: 48, h: 72, xh: 96, xxh: 144, xxxh: 192 };

/** A square icon is rounded by the system that shows it. */
type Icon = { path: string; size: number; square?: boolean };

const ICONS: Icon[] = [
  { path: 'web/public/icon-192.png', size: 192, square: true },
  { path: 'web/public/icon-512.png', size: 512, square: true },
  { path: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, square: true },
  ...[2, 3].map(scale => ({
    path: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    size: LAUNCH_MARK_POINTS * scale,
  })),
  // Only Android 7 uses these: later versions draw the adaptive icon.
  ...Object.entries(LAUNCHER_SIZES).map(([density, size]) => ({
    path: `android/app/src/main/res/mipmap-${density}dpi/ic_launcher.png`,
    size,
  })),
];

async function draw({ path, size, square }: Icon): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">
    <rect width="100" height="100" rx="${square ? 0 : 22}" fill="${LIGHT.brand}"/>${PLATE}</svg>`;
  const image = sharp(Buffer.from(svg));
  await mkdir(dirname(path), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (square ? image.removeAlpha() : image).png().toFile(path);
}

Promise.all(ICONS.map(draw));
