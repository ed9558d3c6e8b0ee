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

/**
 * React Native Web ignores `submitBehavior`, and after Return blurs a box from a timer. So a box
 * heeds only a call to `blur` that is made during an event, as the app's own are.
 */
export function keepFocusOnReturn(): void {
  HTMLInputElement.prototype.blur = function () {
    if (window.event) HTMLElement.prototype.blur.call(this);
  };
}
