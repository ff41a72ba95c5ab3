import * as v from 'valibot';

import { LIMITS } from '../limits';

import { DateSchema } from './basics.schema';
import { DaySchema } from './day.schema';
import { DietListSchema } from './list.schema';

export const EXPORT_HEADER = { app: 'denk', version: 1 } as const;

/** What every version of the format begins with. */
const HeaderSchema = v.object({
  app: v.literal(EXPORT_HEADER.app),
  version: v.number(),
});

const ExportSchema = v.object({
  ...HeaderSchema.entries,
  version: v.literal(EXPORT_HEADER.version),
  exportedOn: DateSchema,
  list: DietListSchema,
  history: v.object({
    /** A day's plan is the last version dated on or before it. */
    versions: v.array(v.object({ date: DateSchema, list: DietListSchema })),
    days: v.array(DaySchema),
  }),
});
export type Export = v.InferOutput<typeof ExportSchema>;

export type ExportProblem =
  'tooLarge' | 'notJson' | 'notDenk' | 'laterVersion' | 'damaged';

type Opened = { content: Export; problem: null } | { problem: ExportProblem };

const JsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());

/** Opens an exported file, or names what is wrong with it. */
export async function openExport(file: {
  bytes: number;
  text: () => Promise<string>;
}): Promise<Opened> {
  if (file.bytes > LIMITS.fileBytes) return { problem: 'tooLarge' };
  const json = v.safeParse(JsonSchema, await file.text());
  if (!json.success) return { problem: 'notJson' };
  if (!v.is(HeaderSchema, json.output)) return { problem: 'notDenk' };
  if (json.output.version > EXPORT_HEADER.version)
    return { problem: 'laterVersion' };
  const parsed = v.safeParse(ExportSchema, json.output, { abortEarly: true });
  return parsed.success
    ? { content: parsed.output, problem: null }
    : { problem: 'damaged' };
}
