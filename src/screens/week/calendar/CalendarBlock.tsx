import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { mixColors } from '../../../theme/colors';
import type { IconName } from '../../../theme/icons';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing, textVariants, tintAlpha } from '../../../theme/tokens';
import { BLOCK_RADIUS } from './calendarScale';

const PADDING = 2;
const LINE_HEIGHT = textVariants.caption.lineHeight;

export interface BlockFrame extends ViewStyle {
  height: number;
  /** A narrow block has only its title, since the words of its details would break. */
  isNarrow?: boolean;
}

interface CalendarBlockProps {
  frame: BlockFrame;
  color: string;
  icon: IconName;
  title: string;
  /** The lines under the title. Those that do not fit are omitted. */
  details: string[];
  /** A timetable slot that is not confirmed yet. */
  isOutlined?: boolean;
  accessibilityLabel: string;
  onPress: () => void;
}

export function CalendarBlock({ color, isOutlined, ...props }: CalendarBlockProps) {
  const { isNarrow, ...frame } = props.frame;
  const { colors } = useTheme();
  const lineCount = Math.floor((frame.height - 2 * PADDING) / LINE_HEIGHT);
  const details = isNarrow ? [] : props.details.slice(0, Math.max(0, lineCount - 1));
  const linesPerDetail = lineCount > 2 * details.length ? 2 : 1;
  const fillAlpha = isOutlined ? tintAlpha.label : tintAlpha.block;
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel}
      onPress={props.onPress}
      style={[styles.block, frame]}
    >
      <View
        style={[
          styles.fill,
          isOutlined ? styles.outlined : styles.solid,
          lineCount <= 1 && styles.singleLine,
          { borderColor: color, backgroundColor: mixColors(colors.surface, color, fillAlpha) },
        ]}
      >
        <View style={styles.titleLine}>
          {!isNarrow && <Icon name={props.icon} color={color} size={11} />}
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.title}
          >
            {props.title}
          </AppText>
        </View>
        {details.map((detail, index) => (
          <AppText
            key={index}
            variant="caption"
            numberOfLines={linesPerDetail}
            maxFontSizeMultiplier={1}
          >
            {detail}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The height is the duration. The day's page lists the same entries at full touch size.
  block: {
    minWidth: 0,
    minHeight: 0,
    paddingHorizontal: PADDING,
    paddingBottom: 1,
    borderRadius: BLOCK_RADIUS,
  },
  fill: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingTop: PADDING,
    borderRadius: BLOCK_RADIUS,
    overflow: 'hidden',
  },
  solid: { borderLeftWidth: 3 },
  outlined: { borderWidth: 1, borderStyle: 'dashed' },
  singleLine: { justifyContent: 'center', paddingTop: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  title: { flex: 1 },
});
