import { createElement, useImperativeHandle } from 'react';

export default function PagerView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    setPageWithoutAnimation: position =>
      props.onPageSelected?.({ nativeEvent: { position } }),
  }));
  return createElement('PagerView', props);
}
