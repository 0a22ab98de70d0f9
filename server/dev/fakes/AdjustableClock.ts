import type { Clock } from '../../src/lib/clock.ts';

/** The system time plus an offset. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceMinutes(minuteCount: number): void {
    this.offsetMs += minuteCount * 60_000;
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
