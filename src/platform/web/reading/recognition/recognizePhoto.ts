import { moved, shareOf, widthOf } from '../../../../reader/layout/geometry';
import type { Box, RecognizedPage } from '../../../../types/recognition.type';
import { AS_IT_IS, cutOut } from '../picture/cutOut';
import type { Gray } from '../picture/gray';
import { type Sheet, sheetOf, turnedOver } from '../picture/sheet';
import { LINE } from '../picture/straighten';

import { withoutBulletRuns } from './bulletRuns';
import type { Engines } from './engine';
import { onPaper } from './onPaper';
import { readStrip } from './readStrip';
import { withWeakPrintDoubted } from './weakPrint';

const SAMPLED_STRIPS = 4;
const SAMPLE_WIDTH = 8 * LINE;
/** With this share of its sample read surely, a page is the right way up. */
const UPRIGHT_SHARE = 0.8;

export async function recognizePhoto(
  photo: Gray,
  engines: Engines,
): Promise<RecognizedPage> {
  const sheet = await upright(sheetOf(photo), engines);
  const { ink, bare } = sheet;
  const strips = await withoutBulletRuns(sheet, engines.tur);
  const lines = await Promise.all(
    strips.map(strip => readStrip(strip, ink, engines)),
  );
  const { words, rules } = onPaper(lines, sheet.rules, ink);
  const onPage = (box: Box): Box =>
    moved(box, Math.round(bare.left * ink.width), 0);
  return {
    width: Math.round((bare.left + 1 + bare.right) * ink.width),
    height: ink.height,
    words: withWeakPrintDoubted(words).map(word => ({
      ...word,
      box: onPage(word.box),
    })),
    rules: rules.map(onPage),
  };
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
