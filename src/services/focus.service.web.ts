/** What has had the keyboard's focus, latest first. */
let trail: HTMLElement[] = [];

document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement) {
    const others = trail.filter(past => past.isConnected && past !== target);
    trail = [target, ...others];
  }
});

/** When a screen closes with the focus on it, gives it back to what opened it. */
export function recoverFocus(): void {
  if (!trail[0]?.isConnected) {
    trail.find(past => past.isConnected)?.focus({ preventScroll: true });
  }
}
