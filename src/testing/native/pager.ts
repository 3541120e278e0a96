import { createElement, useImperativeHandle } from 'react';

export default function PagerView({ ref, ...props }) {
  const turnTo = position =>
    props.onPageSelected?.({ nativeEvent: { position } });
  useImperativeHandle(ref, () => ({
    setPage: turnTo,
    setPageWithoutAnimation: turnTo,
    setScrollEnabled() {},
  }));
  return createElement('PagerView', props);
}
