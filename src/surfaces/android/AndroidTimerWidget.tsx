'use no memo';

import { PixelRatio } from 'react-native';
import { FlexWidget } from 'react-native-android-widget';
import { formatDuration } from '../../domain/time/duration';
import { QUICK_ACCESS_LINK, TODAY_LINK } from '../../domain/timer/timerLink';
import { mixColors } from '../../theme/colors';
import { ICONS } from '../../theme/icons';
import { type ColorScheme, THEME_COLORS } from '../../theme/palette';
import { MIN_TOUCH_SIZE, radius, spacing, tintAlpha } from '../../theme/tokens';
import { isSnapshotLocked, type SnapshotCategory, type TimerSnapshot } from '../timerSnapshot';
import {
  createLinkClick,
  Frame,
  FRAME_PADDING,
  GAP,
  Glyph,
  Label,
  layouts,
  Message,
  toHexColor,
} from './widgetParts';

interface SnapshotProps {
  snapshot: TimerSnapshot;
  scheme: ColorScheme;
}

interface WidgetProps extends SnapshotProps {
  heightDp: number;
}

/** The header's two lines of text grow with the system's font size. */
function getHeaderHeightDp(): number {
  return MIN_TOUCH_SIZE * Math.max(1, PixelRatio.getFontScale());
}

/** The click's action and data become the fields of a `TimerCommand`. */
function createToggleClick(category: SnapshotCategory, { running }: TimerSnapshot) {
  return running?.category.id === category.id
    ? {
        clickAction: 'stop',
        clickActionData: { entryId: running.entryId },
        accessibilityLabel: category.stopLabel,
      }
    : {
        clickAction: 'start',
        clickActionData: { categoryId: category.id },
        accessibilityLabel: category.startLabel,
      };
}

function Header({ snapshot, scheme }: SnapshotProps) {
  const { running, texts } = snapshot;
  const colors = THEME_COLORS[scheme];
  const isLocked = isSnapshotLocked(snapshot);
  const title = running?.category.name ?? (isLocked ? texts.locked : texts.idle);
  // Without its unit, a total beside a date reads as a time of day.
  const total = `${formatDuration(snapshot.todayMinutes)} h`;
  return (
    <FlexWidget style={{ ...layouts.row, height: getHeaderHeightDp() }}>
      {running && (
        <FlexWidget
          {...createToggleClick(running.category, snapshot)}
          style={{ ...styles.stopButton, backgroundColor: toHexColor(colors.text) }}
        >
          <Glyph icon={ICONS.stop} color={colors.onSolid} />
        </FlexWidget>
      )}
      <FlexWidget style={layouts.flexibleColumn}>
        <Label text={title} color={colors.text} size={15} isBold />
        {running && <Label text={running.sinceText} color={colors.secondaryText} size={13} />}
        {!running && !isLocked && (
          <Label text={texts.weekBalance} color={colors.secondaryText} size={13} />
        )}
      </FlexWidget>
      {/* The widget is a bitmap that can outlast midnight, so the total carries its date. */}
      {!isLocked && (
        <FlexWidget {...createLinkClick(TODAY_LINK, texts.spokenTotal)} style={styles.total}>
          <Label text={total} color={colors.text} size={20} isBold />
          <Label text={texts.date} color={colors.secondaryText} size={11} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function Tile({ category, snapshot, scheme }: SnapshotProps & { category: SnapshotCategory }) {
  const colors = THEME_COLORS[scheme];
  const color = category.colors[scheme];
  const isRunning = snapshot.running?.category.id === category.id;
  const background = isRunning ? color : mixColors(colors.surface, color, tintAlpha.chip);
  const textColor = isRunning ? colors.onSolid : colors.text;
  return (
    <FlexWidget
      {...createToggleClick(category, snapshot)}
      style={{ ...styles.tile, backgroundColor: toHexColor(background) }}
    >
      <Glyph icon={isRunning ? ICONS.stop : category} color={isRunning ? colors.onSolid : color} />
      <Label text={category.name} color={textColor} size={11} isBold />
    </FlexWidget>
  );
}

/** Two rows double the tile width, and are used if each has the minimum touch height. */
function splitIntoRows(categories: SnapshotCategory[], heightDp: number): SnapshotCategory[][] {
  const headerHeightDp = getHeaderHeightDp();
  const rowHeightDp = (heightDp - 2 * FRAME_PADDING - headerHeightDp - 2 * GAP) / 2;
  const hasTwoRows = categories.length > 2 && rowHeightDp >= headerHeightDp;
  return hasTwoRows ? [categories.slice(0, 2), categories.slice(2)] : [categories];
}

function Body({ snapshot, scheme, heightDp }: WidgetProps) {
  const { texts, quickStartCategories } = snapshot;
  if (isSnapshotLocked(snapshot)) {
    return (
      <Message icon={ICONS.lock} text={texts.lockedHint} link={QUICK_ACCESS_LINK} scheme={scheme} />
    );
  }
  if (quickStartCategories.length === 0) {
    return (
      <Message icon={ICONS.grid} text={texts.noCategories} link={TODAY_LINK} scheme={scheme} />
    );
  }
  return (
    <FlexWidget style={styles.grid}>
      {splitIntoRows(quickStartCategories, heightDp).map((categories, rowIndex) => (
        <FlexWidget key={rowIndex} style={layouts.flexibleRow}>
          {categories.map((category) => (
            <Tile key={category.id} category={category} snapshot={snapshot} scheme={scheme} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function AndroidTimerWidget(props: WidgetProps) {
  return (
    <Frame scheme={props.scheme}>
      <Header {...props} />
      <Body {...props} />
    </Frame>
  );
}

const styles = {
  total: { alignItems: 'flex-end' },
  grid: { width: 'match_parent', height: 0, flex: 1, flexGap: GAP },
  stopButton: {
    ...layouts.centered,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  tile: {
    ...layouts.centered,
    ...layouts.flexibleColumn,
    height: 'match_parent',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
} as const;
