/** How a screen follows and cancels work that takes a while. */
export interface LongTask {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}
