export const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Await this in a mutation that takes its row off a list. The next row's button moves under the thumb, and must stay
 * disabled for the second half of a double tap.
 */
export function waitForDoubleTapTimeout(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
}
