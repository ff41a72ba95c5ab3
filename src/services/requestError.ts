/** A failed backend call. It holds nothing of the request, so no token can reach a log. */
export class RequestError extends Error {
  /** Null if no usable reply came. */
  readonly status: number | null;
  /** The server's `Problem` code, or "unreachable". */
  readonly code: string;

  constructor(status: number | null, code: string) {
    super(code);
    this.status = status;
    this.code = code;
  }
}

export function statusOf(error: unknown): number | null {
  return error instanceof RequestError ? error.status : null;
}

export function codeOf(error: unknown): string | null {
  return error instanceof RequestError ? error.code : null;
}
