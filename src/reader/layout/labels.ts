import { fold } from '../../../core/helpers/text.helper';

import { type Phrase, textOf } from './phrases';

// Only enough vocabulary to tell a table's labels from its contents.
const MEAL =
  /^(sabah|kahvalti|kusluk|ara\b|ogle|ikindi|aksam|gece|yatmadan|yatarken|sahur|iftar|ogun\b|breakfast|lunch|dinner|supper|snack|bedtime|(mid.?)?(morning|afternoon)|noon|evening|meal\b)/;
const DAY =
  /^(pazartesi|sali|carsamba|persembe|cuma|cumartesi|pazar|pzt|sal|car|crs|per|prs|cum|cmt|cts|paz|gun|hafta ?(ici|sonu)|day|week(day|end)s?|(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?)\b/;
const OPTION = /^(secenek|alternatif|menu|option)\b/;
const TIME = /^\W*(saat|time|\d\d?[:.]\d\d)[\W\d]*$/;
const LONGEST_LABEL = 5;

type Text = Pick<Phrase, 'words'>;

function opensWith(pattern: RegExp, text: Text): boolean {
  return pattern.test(fold(textOf(text)).replace(/^[^a-z]+/, ''));
}

export const namesMeal = (text: Text): boolean => opensWith(MEAL, text);
export const namesOption = (text: Text): boolean => opensWith(OPTION, text);
export const namesTime = (text: Text): boolean => TIME.test(fold(textOf(text)));

export function namesDay(text: Text): boolean {
  return text.words.length <= LONGEST_LABEL && opensWith(DAY, text);
}

export function isHeading(text: Text): boolean {
  return namesMeal(text) || namesDay(text);
}

export function isLabel(text: Text): boolean {
  return isHeading(text) || namesTime(text);
}

/** A count or a dash, as the cells of a grid hold. */
export function isFigure(text: Text): boolean {
  return !/[a-z]{2}/.test(fold(textOf(text))) && !namesTime(text);
}

export function opensWithAmount(text: Text): boolean {
  return /^\W*(\d|½|(yarim|ceyrek|bir|iki|uc|dort|bes|half|one|two)\b)/.test(
    fold(textOf(text)),
  );
}
