import { tally } from '../runs';

import { inPlace } from './typography';

const BULLET =
  /^ {0,12}(?:[*+>•·●▪–—-]{1,3}(?! ?\t| *$)|\/\/(?= )|[oevy«»©®¢](?= {1,3}\d))/i;
/** Word's bullets paste as the letters of a symbol font: "ü", "Ø", "q". */
const LONE_SIGN = /^\s{0,12}([\p{Ll}ØÞ0])[ \t]{1,8}(?=(\S))/u;
/** Beside a food with no amount, an empty box is a count left blank. */
const TICK_BOX = /^\s{0,12}[([][ x✓✔]?[)\]](?=.*\d)/i;
const PICTURE = /(?![↔⇄⇔🔄🔁])[\p{So}\p{Co}]\ufe0f?/gu;

const FEWEST_BULLETS = 3;

function hidden(bullet: string): string {
  return ' '.padStart(bullet.length, '\u00a0');
}

/** An "l" may be a misread 1 and an "a" an English one, but not before another number. */
function letterBulletsIn(texts: string[]): Set<string> {
  const leads = texts
    .filter(text => LONE_SIGN.test(text) && !/\t.*\t.*\t/.test(text))
    .map(text => LONE_SIGN.exec(text) ?? []);
  const uses = tally(
    leads.flatMap(([, sign, next = '']) =>
      sign && (/\d/.test(next) || !/[aliı0]/.test(sign)) ? sign : [],
    ),
  );
  return new Set(
    [...uses].flatMap(([sign, count]) => (count >= FEWEST_BULLETS ? sign : [])),
  );
}

/** A list whose line breaks were lost still has its bullet before each food. */
function withBulletsAsCommas(text: string): string {
  const signs = text.match(PICTURE) ?? [];
  if (signs.length < 2 || /[\t|]/.test(text)) return text;
  const [bullet] = [...tally(signs)].find(([, count]) => count > 1) ?? [];
  if (!bullet) return text;
  const [lead = '', ...foods] = text.split(bullet);
  if (!foods.every(food => /\p{L}{2}/u.test(food))) return text;
  const comma = inPlace('•')(bullet);
  return `${lead}${lead.trim() ? comma : bullet}${foods.join(comma)}`;
}

/** Blanks the bullet that each line starts with. */
export function withoutBullets(texts: string[]): string[] {
  const letters = letterBulletsIn(texts);
  return texts.map(text =>
    withBulletsAsCommas(
      text
        .replace(LONE_SIGN, (lead, sign: string) =>
          letters.has(sign) ? hidden(lead) : lead,
        )
        .replace(BULLET, hidden)
        .replace(TICK_BOX, hidden),
    ),
  );
}
