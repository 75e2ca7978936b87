import { ApiError } from '../lib/apiError';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 30_000;

/** Spread at random, so that a hall full of phones does not come back all at once. */
function retryDelayMs(failures: number, error: unknown): number {
  if (error instanceof ApiError && error.retryAfterSeconds) return error.retryAfterSeconds * 1000;
  const longest = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
  return longest * (0.5 + Math.random() / 2);
}

/** Repeats a step until it answers false. When it throws, comes back later, with backoff. */
export class RetryLoop {
  private running?: Promise<void>;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private isWanted = false;
  private isStopped = false;

  constructor(private readonly step: () => Promise<boolean>) {}

  /** Starts at once, even during a backoff. Resolves when the work is done or has to wait. */
  run(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isWanted = true;
    this.running ??= this.runWhileWanted();
    return this.running;
  }

  runLater(error?: unknown): void {
    if (this.isStopped) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.run(), retryDelayMs(this.failures, error));
    this.failures += 1;
  }

  async idle(): Promise<void> {
    await this.running;
  }

  /** Resolves once the step under way has ended. */
  stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    return this.idle();
  }

  private async runWhileWanted() {
    // Lets `run` return first, so that a step may itself call it.
    await Promise.resolve();
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      clearTimeout(this.timer);
      try {
        if (await this.step()) this.isWanted = true;
        this.failures = 0;
      } catch (error) {
        this.runLater(error);
      }
    }
    this.running = undefined;
  }
}
