import { useMemo, useState } from 'react';
import type { ViewProps } from 'react-native';
import type { ChartSize } from '../../charts/chartFrame';
import { textVariants } from '../../theme/tokens';
import { useLayout } from '../ui/useLayout';

/** Used until the first layout: the content width of a card on a common phone. */
const INITIAL_WIDTH = 326;
const MIN_HEIGHTS = { narrow: 170, wide: 200 };
const MAX_HEIGHT = 420;
const MAX_LABEL_SCALE = 1.4;

/** Pass `viewProps` to the view that the chart fills. It grows with a card beside a taller one. */
export function useChartSize(): { size: ChartSize; viewProps: ViewProps } {
  const { isWide, fontScale } = useLayout();
  const minHeight = isWide ? MIN_HEIGHTS.wide : MIN_HEIGHTS.narrow;
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [height, setHeight] = useState(minHeight);
  const fontSize = textVariants.caption.fontSize * Math.min(fontScale, MAX_LABEL_SCALE);
  return {
    size: useMemo(() => ({ width, height, fontSize }), [width, height, fontSize]),
    viewProps: {
      style: { flexGrow: 1, minHeight, maxHeight: MAX_HEIGHT },
      onLayout({ nativeEvent: { layout } }) {
        // A hidden tab reports a width of 0.
        if (layout.width === 0) return;
        setWidth(layout.width);
        setHeight(Math.round(layout.height));
      },
    },
  };
}
