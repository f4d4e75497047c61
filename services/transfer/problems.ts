export type TransferProblem =
  | 'foreign'
  | 'truncated'
  | 'damaged'
  | 'newer'
  | 'oversized'
  | 'unreadable'
  | 'clipUnreadable'
  | 'noSpace'
  | 'nightRunning'
  | 'nightsChanged'
  | 'cancelled';

/** A failure whose cause can be named to the user. */
export class TransferError extends Error {
  constructor(
    readonly problem: TransferProblem,
    cause?: unknown,
  ) {
    super(`The transfer stopped: ${problem}`, { cause });
  }
}

export const problemOf = (error: unknown) =>
  error instanceof TransferError ? error.problem : 'unknown';
