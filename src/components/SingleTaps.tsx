import { createContext, useState, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
/** How far a finger strays between the two taps, in points. */
const DOUBLE_TAP_REACH = 16;

type TapCheck = (event: GestureResponderEvent) => boolean;

export const SecondTapContext = createContext<TapCheck | null>(null);

function watchForSecondTaps(): TapCheck {
  let last = { x: 0, y: 0, at: -Infinity };
  return ({ nativeEvent, timeStamp: at }) => {
    // A browser counts clicks itself.
    if ('detail' in nativeEvent) {
      return Number(nativeEvent.detail) > 1;
    }
    const { pageX: x, pageY: y } = nativeEvent;
    // A key or a screen reader presses from no position.
    if (!x && !y) {
      return false;
    }
    const isSecond =
      at - last.at < DOUBLE_TAP_MS &&
      Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH;
    if (!isSecond) {
      last = { x, y, at };
    }
    return isSecond;
  };
}

/** Inside it a double tap counts once, whatever the first tap moved under the finger. */
export function SingleTaps({ children }: { children: ReactNode }) {
  const [isSecondTap] = useState(watchForSecondTaps);
  return <SecondTapContext value={isSecondTap}>{children}</SecondTapContext>;
}
