import Previous from '@material-design-icons/svg/filled/arrow_back.svg';
import Next from '@material-design-icons/svg/filled/arrow_forward.svg';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type UIEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../libs/theme/measures';
import type { PagerProps } from '../../types/photo.types';
import { IconButton } from '../IconButton';

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const touchScreen = window.matchMedia('(pointer: coarse)');

export function Pager({
  page,
  onPageChange,
  locked,
  fullScreen,
  children,
}: PagerProps) {
  const { t } = useTranslation();
  const frame = useRef<HTMLDivElement>(null);
  const strip = useRef<HTMLDivElement>(null);
  const shownPage = useRef(0);

  function turn(step: number) {
    if (children[page + step]) {
      // The page or arrow that has the focus may be about to go.
      strip.current?.focus({ preventScroll: true });
      onPageChange(page + step);
    }
  }

  function followScroll({ currentTarget }: UIEvent) {
    const { scrollLeft, clientWidth } = currentTarget;
    // A screen that another one covers has no width.
    if (clientWidth > 0) {
      shownPage.current = Math.round(scrollLeft / clientWidth);
      onPageChange(shownPage.current);
    }
  }

  useLayoutEffect(() => {
    if (page !== shownPage.current) {
      shownPage.current = page;
      strip.current?.scrollTo({ left: page * strip.current.clientWidth });
    }
  }, [page]);

  const hearKey = useEffectEvent((event: KeyboardEvent) => {
    const step = KEY_STEPS[event.key];
    if (step && (fullScreen || frame.current?.matches(':focus-within'))) {
      event.preventDefault();
      turn(step);
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => hearKey(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);

  const hasArrows = fullScreen || !touchScreen.matches;
  return (
    <div ref={frame} style={css.frame}>
      <div
        ref={strip}
        role="group"
        aria-label={t('sale.photos.label')}
        tabIndex={0}
        onScroll={followScroll}
        style={locked ? css.lockedStrip : css.strip}
      >
        {children.map((child, index) => (
          <div key={child.key} inert={index !== page} style={css.page}>
            {child}
          </div>
        ))}
      </div>
      {hasArrows && page > 0 && (
        <IconButton
          icon={Previous}
          size={20}
          variant="overPhoto"
          label={t('sale.photos.previous')}
          onPress={() => turn(-1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {hasArrows && page < children.length - 1 && (
        <IconButton
          icon={Next}
          size={20}
          variant="overPhoto"
          label={t('sale.photos.next')}
          onPress={() => turn(1)}
          style={[styles.arrow, styles.next]}
        />
      )}
    </div>
  );
}

const stripLayout: CSSProperties = {
  display: 'flex',
  height: '100%',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  overscrollBehaviorX: 'contain',
};

const css = {
  frame: { position: 'absolute', inset: 0 },
  strip: { ...stripLayout, overflow: 'auto hidden' },
  lockedStrip: { ...stripLayout, overflow: 'hidden' },
  page: {
    display: 'flex',
    flex: '0 0 100%',
    scrollSnapAlign: 'start',
    scrollSnapStop: 'always',
  },
} satisfies Record<string, CSSProperties>;

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET / 2 },
  previous: { left: 8 },
  next: { right: 8 },
});
