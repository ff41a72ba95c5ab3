/** Past any of these, Denk refuses at once and names the limit. */
export const LIMITS = {
  pages: 20,
  fileBytes: 25 * 1024 * 1024,
  filePixels: 50_000_000,
  pastedCharacters: 200_000,
  mealsPerDay: 12,
  itemsPerList: 1000,
  count: 30,
  fieldCharacters: 500,
  requestBytes: 1024 * 1024,
  editsPerRequest: 500,
  swapParts: 4,
  followers: 50,
  follows: 50,
  /** Of each kind, that one account holds open on one server process. */
  streams: 50,
} as const;

/** How long History keeps a day, and Restore an archived list. */
export const KEPT_DAYS = 30;

/** Exchanges are counted in halves. */
export const COUNT_STEP = 0.5;

export const MIN_PASSWORD_LENGTH = 8;
export const SHARE_CODE_LENGTH = 8;

/** Streams ping this often, and a device polls this often while one is down. */
export const HEARTBEAT_MS = 15_000;
