import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../../types/photo.types';

export function Pager({ page, onPageChange, locked, children }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const shownPage = useRef(page);
  const [initialPage] = useState(page);

  useEffect(() => {
    if (page !== shownPage.current) {
      pager.current?.setPageWithoutAnimation(page);
    }
  }, [page]);

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      scrollEnabled={!locked}
      offscreenPageLimit={1}
      onPageSelected={({ nativeEvent: { position } }) => {
        shownPage.current = position;
        onPageChange(position);
      }}
      style={styles.pager}
    >
      {children.map((child, index) => (
        <View key={child.key} aria-hidden={index !== page}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
