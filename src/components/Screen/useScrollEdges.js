import { useRef, useState } from 'react';

import { contentStyle } from './styles';

/** Reports whether a scroll view that has `scrollViewProps` hides content above or below it. */
export function useScrollEdges() {
  const metrics = useRef({
    offset: 0,
    viewportHeight: Infinity,
    contentHeight: 0,
  });
  const [isScrolled, setIsScrolled] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes) {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    const hiddenHeight = contentHeight - viewportHeight - offset;
    // The offset is negative while iOS pulls the content down.
    setIsScrolled(Math.abs(offset) >= 1);
    setHasContentBelow(hiddenHeight > contentStyle.paddingBottom);
  }

  const scrollViewProps = {
    onScroll: ({ nativeEvent }) =>
      updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) =>
      updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
  };
  return { isScrolled, hasContentBelow, scrollViewProps };
}
