export type CancelTimer = () => void;

export interface Clock {
  /** Times a run. Changing the phone's date or time does not affect it. */
  getMonotonicMs(): number;
  /** Epoch milliseconds. Labels records and never times a run. */
  getWallMs(): number;
  /** Local time minus UTC. */
  getUtcOffsetMinutes(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
  setInterval(callback: () => void, intervalMs: number): CancelTimer;
}
