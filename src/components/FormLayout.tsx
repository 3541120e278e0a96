import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACE } from '../libs/theme/measures';
import { Footer } from './Footer';

interface Props extends ScrollViewProps {
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Scrolling fields over a pinned footer, inside a Screen or a Sheet. */
export function FormLayout({
  footer,
  contentContainerStyle,
  ...scroll
}: Props) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.fields, contentContainerStyle]}
        {...scroll}
      />
      {footer ? <Footer>{footer}</Footer> : null}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.field, padding: SPACE.page },
});
