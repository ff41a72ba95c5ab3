import type { PageFault } from '../../types/reading.type';

/** One file or page cannot be read, and the others can. */
export class PageError extends Error {
  readonly fault: PageFault;

  constructor(fault: PageFault) {
    super(`The page cannot be read: ${fault}`);
    this.fault = fault;
  }
}

/** The recogniser could not be downloaded, so no page can be read. */
export class ModelMissingError extends Error {}

export function faultOf(error: unknown): PageFault {
  return error instanceof PageError ? error.fault : 'corrupt';
}
