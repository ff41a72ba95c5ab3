import { PageError } from '../../../../reader/layout/failures';
import { shareOf, widthOf } from '../../../../reader/layout/geometry';
import type { Box, RecognizedPage } from '../../../../types/recognition.type';
import { cutOut } from '../picture/cutOut';
import { type Gray, upsideDown } from '../picture/gray';
import { darknessOf, evened } from '../picture/ink';
import { darkOnLight, reversePanels } from '../picture/panels';
import { liftRules } from '../picture/rules';
import { LINE, straightened } from '../picture/straighten';
import { findStrips, type Strip } from '../picture/strips';

import type { Engines } from './engine';
import { onPaper } from './onPaper';
import { AS_IT_IS, readStrip } from './readStrip';
import { withWeakPrintDoubted } from './weakPrint';

type Sheet = { ink: Gray; rules: Box[]; strips: Strip[] };

const SAMPLED_STRIPS = 4;
const SAMPLE_WIDTH = 8 * LINE;
/** With this share of its sample read surely, a page is the right way up. */
const UPRIGHT_SHARE = 0.8;

export async function recognizePhoto(
  photo: Gray,
  engines: Engines,
): Promise<RecognizedPage> {
  const { ink, rules, strips } = await upright(prepared(photo), engines);
  const lines = await Promise.all(
    strips.map(strip => readStrip(strip, ink, engines)),
  );
  const page = onPaper(lines, rules, ink);
  return { ...page, words: withWeakPrintDoubted(page.words) };
}

function prepared(photo: Gray): Sheet {
  const page = straightened(darkOnLight(photo));
  if (!page) throw new PageError('blank');
  reversePanels(page);
  const darkness = darknessOf(page, 0.4 * LINE);
  const rules = liftRules(darkness);
  const ink = evened(darkness, 0.8 * LINE);
  return { ink, rules, strips: findStrips(ink, rules) };
}

async function upright(sheet: Sheet, engines: Engines): Promise<Sheet> {
  const asFound = await legibilityOf(sheet, engines);
  if (asFound >= UPRIGHT_SHARE) return sheet;
  const turned = turnedOver(sheet);
  return (await legibilityOf(turned, engines)) > asFound ? turned : sheet;
}

async function legibilityOf(
  { ink, strips }: Sheet,
  engines: Engines,
): Promise<number> {
  const sample = strips
    .map(({ box }) => box)
    .sort((a, b) => widthOf(b) - widthOf(a))
    .slice(0, SAMPLED_STRIPS)
    .map(box => ({
      ...box,
      right: Math.min(box.right, box.left + SAMPLE_WIDTH),
    }));
  const lines = await Promise.all(
    sample.map(box => engines.tur(cutOut(ink, box, AS_IT_IS))),
  );
  return shareOf(
    lines.flat().filter(({ text }) => text !== ' '),
    ({ confidence }) => confidence === 1,
  );
}

function turnedOver(sheet: Sheet): Sheet {
  const ink = upsideDown(sheet.ink);
  const rules = sheet.rules.map(({ left, top, right, bottom }) => ({
    left: ink.width - right,
    top: ink.height - bottom,
    right: ink.width - left,
    bottom: ink.height - top,
  }));
  return { ink, rules, strips: findStrips(ink, rules) };
}
