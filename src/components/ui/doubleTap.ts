const DOUBLE_TAP_MS = 400;

let lastTap = { action: '', atMs: 0 };

/**
 * Notes a tap, and tells whether it is the second half of a double tap. It goes by the action, not
 * by the button, since the first tap can move another button under the finger.
 */
export function isSecondTap(action: string): boolean {
  const atMs = Date.now();
  if (action === lastTap.action && Math.abs(atMs - lastTap.atMs) < DOUBLE_TAP_MS) return true;
  lastTap = { action, atMs };
  return false;
}
