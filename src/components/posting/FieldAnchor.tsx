import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  View,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Leaves a section's heading in view above its first field. */
const HEADROOM = 40;

interface Anchors {
  views: Map<string, View | null>;
  scrollTo: (name: string) => void;
  onFocus: (name: string) => void;
}

export const AnchorsContext = createContext<Anchors | null>(null);

/** Scrolls a form to its fields, and keeps the focused one above the keyboard. */
export function useAnchors() {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef('');
  const animated = !useReducedMotion();

  const [anchors] = useState((): Anchors => {
    const views = new Map<string, View | null>();

    function scrollTo(name: string) {
      const view = views.get(name);
      if (view && content.current) {
        view.measureLayout(content.current, (_left, top) => {
          const y = Math.max(0, top - HEADROOM);
          scroll.current?.scrollTo({ y, animated });
        });
      }
    }

    function onFocus(name: string) {
      focused.current = name;
      if (Keyboard.isVisible()) {
        scrollTo(name);
      }
    }

    return { views, scrollTo, onFocus };
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      anchors.scrollTo(focused.current),
    );
    return () => subscription.remove();
  }, [anchors]);

  return { anchors, scroll, content };
}

interface Props {
  name: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Marks where in a `PostForm` the field of that name is. */
export function FieldAnchor({ name, style, children }: Props) {
  const anchors = useContext(AnchorsContext);
  return (
    <View
      ref={view => {
        anchors?.views.set(name, view);
      }}
      collapsable={false}
      onFocus={() => anchors?.onFocus(name)}
      style={style}
    >
      {children}
    </View>
  );
}
