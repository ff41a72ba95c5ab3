import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Group } from '../core/schemas/basics.schema';
import type { DayLimits } from '../core/schemas/list.schema';

/** `unsure` marks a row that a careful person could read in more than one way. */
export type LabelledRow = {
  group: Group | null;
  count: number;
  unsure?: boolean;
};

export type LabelledList = {
  name: string;
  text: string;
  meals: { name: string; time: string | null; items: LabelledRow[] }[];
  dayLimits: DayLimits | null;
};

const FOLDER = join(__dirname, 'fixtures/lists');

export const LABELLED_LISTS: LabelledList[] = readdirSync(FOLDER)
  .filter(file => file.endsWith('.txt'))
  .map(file => ({
    name: file.replace('.txt', ''),
    text: readFileSync(join(FOLDER, file), 'utf8'),
    ...JSON.parse(
      readFileSync(join(FOLDER, file.replace('.txt', '.json')), 'utf8'),
    ),
  }));
