import * as v from 'valibot';

function wholeNumber(
  fallback: number,
  least: number,
  most: number,
): v.GenericSchema<string | undefined, number> {
  const message = `must be a whole number from ${least} to ${most}`;
  return v.optional(
    v.pipe(
      v.string(),
      v.digits(message),
      v.transform(Number),
      v.minValue(least, message),
      v.maxValue(most, message),
    ),
    String(fallback),
  );
}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;

const EnvironmentSchema = v.object(
  {
    DATABASE_URL: v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    ),
    DATABASE_POOL_SIZE: wholeNumber(10, 1, 1000),
    HOST: v.optional(v.string(), 'localhost'),
    PORT: wholeNumber(3000, 0, 65_535),
    LOG_LEVEL: v.optional(
      v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
      'info',
    ),
    TRIES_PER_ADDRESS: wholeNumber(100, 1, 1_000_000),
  },
  'is missing',
);

export type Settings = {
  databaseUrl: string;
  poolSize: number;
  host: string;
  port: number;
  logLevel: (typeof LOG_LEVELS)[number];
  triesPerAddress: number;
};

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = v.parse(EnvironmentSchema, environment);
  return {
    databaseUrl: given.DATABASE_URL,
    poolSize: given.DATABASE_POOL_SIZE,
    host: given.HOST,
    port: given.PORT,
    logLevel: given.LOG_LEVEL,
    triesPerAddress: given.TRIES_PER_ADDRESS,
  };
}
