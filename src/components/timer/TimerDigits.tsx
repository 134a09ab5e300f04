import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MS_PER_SECOND } from '../../domain/time/calendarDate';
import { formatElapsedTime } from '../../domain/time/duration';
import { useClock } from '../../hooks/useClock';
import { textVariants } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

/** The mean width of the digits and colons in `10:47:12`, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.54;

/** The digits shrink to the available width, and the height stays the same. */
function Digits({ elapsedMs, isIdle }: { elapsedMs: number; isIdle?: boolean }) {
  const [width, setWidth] = useState(Infinity);
  const text = formatElapsedTime(elapsedMs);
  const fittingSize = width / (text.length * CHARACTER_WIDTH_EM);
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <AppText
        variant="timer"
        tone={isIdle ? 'secondaryText' : 'text'}
        isTabular
        numberOfLines={1}
        style={{ fontSize: Math.min(textVariants.timer.fontSize, fittingSize) }}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The only component that renders every second. */
function RunningDigits({ startMs }: { startMs: number }) {
  return <Digits elapsedMs={Math.max(0, useClock(MS_PER_SECOND, startMs) - startMs)} />;
}

/** `startMs` is `null` while no timer runs. */
export function TimerDigits({ startMs }: { startMs: number | null }) {
  return startMs === null ? <Digits elapsedMs={0} isIdle /> : <RunningDigits startMs={startMs} />;
}

const styles = StyleSheet.create({
  frame: { height: textVariants.timer.lineHeight },
});
