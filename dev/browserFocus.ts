function sheetAround(target: EventTarget | null): Element | null {
  return target instanceof Element ? target.closest('[role=dialog]') : null;
}

/** In a browser a sheet holds on to the focus, so a text box in one opened over it loses its `autoFocus`. */
export function focusStackedSheets(): void {
  document.addEventListener('focusin', ({ target, relatedTarget }) => {
    const [entered, left] = [target, relatedTarget].map(sheetAround);
    if (left && entered !== left) entered?.querySelector('input')?.focus();
  });
}

/** A sheet's boxes, and the one that Ratio's keypad types in. */
const KEPT_ON_RETURN = '[role=dialog] input, input[virtualkeyboardpolicy=manual]';

/** React Native Web ignores `submitBehavior`, and would call `blur` on every box after Return. */
export function keepFocusOnReturn(): void {
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLElement && target.matches(KEPT_ON_RETURN)) target.blur = () => {};
  });
}
