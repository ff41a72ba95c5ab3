/** The starred fruits. They stand apart from the table, so that the rules load without it. */
export const FAST_SUGAR_IDS: ReadonlySet<string | null> = new Set([
  'muz',
  'incir-taze',
  'karpuz',
  'kavun',
  'uzum',
  'dut',
  'hurma-kuru',
  'kuru-kayisi',
  'kuru-uzum',
  'kuru-incir',
  'kuru-erik',
  'kuru-dut',
  'kuru-elma',
  'portakal-suyu',
  'elma-suyu',
  'nar-suyu',
]);
