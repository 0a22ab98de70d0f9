import { onTestFinished, vi } from 'vitest';

/** The test server prints each logged error; call this in a test that causes one on purpose. */
export function silenceErrorLog() {
  const consoleError = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => consoleError.mockRestore());
}
