const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 4000;

/** Exponential backoff with jitter, so that phones do not all return to a restarted server at once. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)) * (0.75 + Math.random() / 4);
}

/** Keeps at most one attempt in flight, repeats it when requested meanwhile, and retries failures for ever. */
export class RequestLoop {
  private activeRun: Promise<void> | null = null;
  private abortController: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRequested = false;
  private isStopped = false;

  constructor(
    private readonly runAttempt: (signal: AbortSignal) => Promise<void>,
    private readonly getDelay: typeof getRetryDelay = getRetryDelay,
  ) {}

  /** Resolves once an attempt that started after this call has succeeded or failed. */
  requestRun(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  /** Abandons the attempt in flight, whose connection may have died with the previous network. */
  restartRun(): Promise<void> {
    this.abortController?.abort();
    return this.requestRun();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.abortController?.abort();
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.retryTimer);
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      this.abortController = new AbortController();
      try {
        await this.runAttempt(this.abortController.signal);
        this.failureCount = 0;
      } catch {
        this.failureCount++;
      }
    }
    this.activeRun = null;
    if (this.failureCount > 0 && !this.isStopped)
      this.retryTimer = setTimeout(() => void this.requestRun(), this.getDelay(this.failureCount));
  }
}
