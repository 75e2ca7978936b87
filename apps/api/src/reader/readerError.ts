export type ReaderFailure = 'busy' | 'no-text' | 'bad-image' | 'timeout' | 'crashed';

export class ReaderError extends Error {
  override readonly name = 'ReaderError';

  constructor(
    readonly reason: ReaderFailure,
    options?: ErrorOptions,
  ) {
    super(`The card was not read: ${reason}`, options);
  }
}
