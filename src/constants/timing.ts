export const REQUEST_TIMEOUT_MS = 10_000;
export const SPINNER_DELAY_MS = 1000;
export const FIRST_RETRY_MS = 1000;
/** Long enough to find Undo without hurry. */
export const TOAST_MS = 8000;
