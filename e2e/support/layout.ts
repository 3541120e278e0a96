// These run in the page, so each stands alone.

/**
 * Sizes text as a phone's "larger text" setting does. A browser has no such
 * setting, so the limits that a phone honours are read from React's props.
 */
export function scaleText(scale) {
  function limitOf(element) {
    const key = Object.keys(element).find(name => name.includes('reactFiber'));
    let fiber = element[key]?.return;
    for (
      ;
      fiber && !(fiber.stateNode instanceof Element);
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1;
      }
    }
    return Infinity;
  }

  const texts = [...document.querySelectorAll('[dir=auto], input, select')];
  for (const element of texts) {
    const factor = Math.min(scale, limitOf(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const times = size => size.replace(/[\d.]+/, pixels => pixels * factor);
    // Unlike a style, an animation can be taken off without a trace.
    element.animate(
      { fontSize: times(fontSize), lineHeight: times(lineHeight) },
      { id: 'larger text', fill: 'forwards' },
    );
  }
}

export function restoreText() {
  document
    .getAnimations()
    .filter(({ id }) => id === 'larger text')
    .forEach(animation => animation.cancel());
}

/** Names each target too small for a thumb, and whatever does not fit its place. */
export function findLayoutFaults(touchTarget) {
  const CONTROLS =
    'button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const SLACK = 2;
  const top =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const shown = selector =>
    [...top.querySelectorAll(selector)].filter(element =>
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }),
    );

  function isSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < touchTarget;
  }

  function sticksOut(element, overflow, start, end) {
    const box = element.getBoundingClientRect();
    let floats = false;
    for (let inner = element; inner !== top; inner = inner.parentElement) {
      const outer = getComputedStyle(inner.parentElement);
      if (['auto', 'scroll'].includes(outer[overflow])) {
        return false;
      }
      const { position, margin } = getComputedStyle(inner);
      // Either of these puts it outside its parent on purpose.
      floats ||= position === 'absolute' || margin.includes('-');
      const bounds = inner.parentElement.getBoundingClientRect();
      const isOutside =
        box[start] < bounds[start] - SLACK || box[end] > bounds[end] + SLACK;
      const binds =
        outer[overflow] === 'hidden' ||
        (!floats && outer.display !== 'contents');
      if (isOutside && binds) {
        return true;
      }
    }
    return false;
  }

  const overflows = element =>
    sticksOut(element, 'overflowX', 'left', 'right') ||
    sticksOut(element, 'overflowY', 'top', 'bottom');

  function splitsAWord({ firstChild: text }) {
    const words = text?.nodeValue?.matchAll(/(?<!\S)\w{2,14}\b(?!@)/g) ?? [];
    return [...words].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return (
        new Set([...range.getClientRects()].map(line => line.top)).size > 1
      );
    });
  }

  const named = fault => element =>
    `${fault}: ${(element.ariaLabel ?? element.textContent).slice(0, 40)}`;
  return [
    ...shown(CONTROLS).filter(isSmall).map(named('too small')),
    ...shown(`${CONTROLS}, [dir=auto]`)
      .filter(overflows)
      .map(named('overflows')),
    ...shown('[dir=auto]').filter(splitsAWord).map(named('splits a word')),
  ];
}
