// The library calls these components outside React, where the React Compiler's hook throws.
'use no memo';

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type HexColor,
  IconWidget,
  TextWidget,
} from 'react-native-android-widget';
import { formatDuration } from '../domain/duration';
import { QUICK_ACCESS_LINK, TODAY_LINK } from '../domain/surfaces/timerLink';
import {
  isSnapshotLocked,
  type SnapshotCategory,
  type TimerSnapshot,
} from '../surfaces/timerSnapshot';
import { mixColors } from '../theme/colors';
import { type IconGlyphs, ICONS } from '../theme/icons';
import { type ColorScheme, THEME_COLORS } from '../theme/palette';
import { MIN_TOUCH_SIZE, radius, spacing, tintAlpha } from '../theme/tokens';

// The library calls these components as plain functions: no hooks, fragments or `null` results.

interface SnapshotProps {
  snapshot: TimerSnapshot;
  scheme: ColorScheme;
}

const toHexColor = (color: string): HexColor => `#${color.slice(1)}`;

function createLinkClick(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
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

function Label(props: {
  text: string;
  color: string;
  size: number;
  isBold?: boolean;
  maxLines?: number;
}) {
  const { text, color, size, isBold, maxLines = 1 } = props;
  const fontWeight = isBold ? 'bold' : 'normal';
  const style = { color: toHexColor(color), fontSize: size, fontWeight } as const;
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

function Glyph({ icon, color }: { icon: IconGlyphs; color: string }) {
  const character = String.fromCodePoint(Number(Ionicons.glyphMap[icon.ionicon]));
  return (
    <IconWidget font="Ionicons" icon={character} size={18} style={{ color: toHexColor(color) }} />
  );
}

function Frame({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel="Afterbell"
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: spacing.md,
        flexGap: spacing.sm,
        borderRadius: radius.card,
        backgroundColor: toHexColor(THEME_COLORS[scheme].surface),
      }}
    >
      {children}
    </FlexWidget>
  );
}

function Message(props: { icon: IconGlyphs; text: string; link: string; scheme: ColorScheme }) {
  const colors = THEME_COLORS[props.scheme];
  return (
    <FlexWidget {...createLinkClick(props.link, props.text)} style={styles.body}>
      <Glyph icon={props.icon} color={colors.accent} />
      <FlexWidget style={styles.column}>
        <Label text={props.text} color={colors.text} size={13} maxLines={3} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Header({ snapshot, scheme }: SnapshotProps) {
  const { running, texts } = snapshot;
  const colors = THEME_COLORS[scheme];
  const isLocked = isSnapshotLocked(snapshot);
  const title = running?.category.name ?? (isLocked ? texts.locked : texts.idle);
  const total = formatDuration(snapshot.todayMinutes);
  return (
    <FlexWidget style={styles.header}>
      {running && (
        <FlexWidget
          {...createToggleClick(running.category, snapshot)}
          style={{ ...styles.stopButton, backgroundColor: toHexColor(colors.text) }}
        >
          <Glyph icon={ICONS.stop} color={colors.onSolid} />
        </FlexWidget>
      )}
      <FlexWidget style={styles.column}>
        <Label text={title} color={colors.text} size={15} isBold />
        {running && <Label text={running.sinceText} color={colors.secondaryText} size={13} />}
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
  return (
    <FlexWidget
      {...createToggleClick(category, snapshot)}
      style={{ ...styles.tile, backgroundColor: toHexColor(background) }}
    >
      <Glyph icon={isRunning ? ICONS.stop : category} color={isRunning ? colors.onSolid : color} />
      <Label
        text={category.name}
        color={isRunning ? colors.onSolid : colors.text}
        size={11}
        isBold
      />
    </FlexWidget>
  );
}

function Body({ snapshot, scheme }: SnapshotProps) {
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
    <FlexWidget style={styles.body}>
      {quickStartCategories.map((category) => (
        <Tile key={category.id} category={category} snapshot={snapshot} scheme={scheme} />
      ))}
    </FlexWidget>
  );
}

export function AndroidTimerWidget(props: SnapshotProps) {
  return (
    <Frame scheme={props.scheme}>
      <Header {...props} />
      <Body {...props} />
    </Frame>
  );
}

export function AndroidFailureWidget({
  message,
  scheme,
}: {
  message: string;
  scheme: ColorScheme;
}) {
  return (
    <Frame scheme={scheme}>
      <Message icon={ICONS.warning} text={message} link={TODAY_LINK} scheme={scheme} />
    </Frame>
  );
}

const row = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: spacing.sm,
} as const;
const centered = { alignItems: 'center', justifyContent: 'center' } as const;

// A size of 0 with `flex` makes a LinearLayout share its space regardless of the content.
const styles = {
  header: { ...row, height: MIN_TOUCH_SIZE },
  body: { ...row, height: 0, flex: 1 },
  column: { width: 0, flex: 1 },
  total: { alignItems: 'flex-end' },
  stopButton: {
    ...centered,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  tile: {
    ...centered,
    width: 0,
    flex: 1,
    height: 'match_parent',
    padding: spacing.xs,
    borderRadius: radius.field,
  },
} as const;
