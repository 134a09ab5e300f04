import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ChartSize } from '../../charts/chartFrame';
import { textVariants } from '../../theme/tokens';
import { useLayout } from '../ui/useLayout';

/** Used until the first layout: the content width of a card on a common phone. */
const INITIAL_WIDTH = 326;
const HEIGHTS = { narrow: 170, wide: 200 };
const MAX_LABEL_SCALE = 1.4;

/** Pass `onLayout` to the view that the chart fills. */
export function useChartSize(): { size: ChartSize; onLayout: (event: LayoutChangeEvent) => void } {
  const { isWide, fontScale } = useLayout();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const height = isWide ? HEIGHTS.wide : HEIGHTS.narrow;
  const fontSize = textVariants.caption.fontSize * Math.min(fontScale, MAX_LABEL_SCALE);
  return {
    size: useMemo(() => ({ width, height, fontSize }), [width, height, fontSize]),
    onLayout({ nativeEvent }) {
      // A hidden tab reports a width of 0.
      if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
    },
  };
}
