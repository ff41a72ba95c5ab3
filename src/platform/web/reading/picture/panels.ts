import {
  heightOf,
  quantile,
  widthOf,
} from '../../../../reader/layout/geometry';
import type { Box } from '../../../../types/recognition.type';

import { closed, inverted } from './filters';
import { type Gray, pixelAt, pixelsIn, shrunk } from './gray';
import { findMarks } from './marks';
import { LINE } from './straighten';

const COARSE = 4;
/** A panel is darker than this share of the paper around it. */
const PANEL_SHADE = 0.62;

/** A screenshot in a dark theme comes back as dark print on light. A photo has a bright sheet in it. */
export function darkOnLight(picture: Gray): Gray {
  const patches = [
    ...shrunk(picture, Math.ceil(Math.min(picture.width, picture.height) / 12))
      .data,
  ];
  const isDark = quantile(patches, 0.5) < 80 && quantile(patches, 0.98) < 130;
  const isLit = (): boolean =>
    picture.data.reduce((lit, value) => lit + Number(value > 180), 0) >
    picture.data.length / 500;
  return isDark && isLit() ? inverted(picture) : picture;
}

/** Redraws light print on a dark panel, as table headings often are, as dark on light. */
export function reversePanels(page: Gray): void {
  const coarse = shrunk(page, COARSE);
  const paper = closed(coarse, Math.round((7 * LINE) / COARSE)).data;
  const dark = {
    ...coarse,
    data: coarse.data.map((value, at) =>
      Number(value < PANEL_SHADE * (paper[at] ?? 0)),
    ),
  };
  for (const { box, area } of findMarks(dark, 0)) {
    const [width, height] = [widthOf(box), heightOf(box)];
    if (
      Math.min(width / 2, height) * COARSE < LINE ||
      area < 0.7 * width * height
    )
      continue;
    const pixels = pixelsIn(coarse, box);
    const ground = quantile(pixels, 0.5);
    // A shadow has print that is darker still.
    if (quantile(pixels, 0.02) < 0.7 * ground) continue;
    reverse(
      page,
      {
        left: box.left * COARSE,
        top: box.top * COARSE,
        right: box.right * COARSE,
        bottom: box.bottom * COARSE,
      },
      ground,
    );
  }
}

function reverse(page: Gray, box: Box, ground: number): void {
  for (let y = box.top; y < box.bottom; y++) {
    for (let x = box.left; x < box.right; x++) {
      const inset = Math.min(
        x - box.left,
        box.right - x,
        y - box.top,
        box.bottom - y,
      );
      // The rim becomes a clean rule, since the panel's edge stood for one.
      const rim = inset < 2 ? 255 : 0;
      page.data[y * page.width + x] =
        255 -
        (inset < 2 * COARSE
          ? rim
          : 1.5 * Math.abs(pixelAt(page, x, y) - ground));
    }
  }
}
