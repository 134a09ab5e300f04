// The library calls components as plain functions: no hooks, fragments or `null` results. The
// React Compiler would add a hook, so each file in this directory opts out.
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
import type { IconGlyphs } from '../../theme/icons';
import { type ColorScheme, THEME_COLORS } from '../../theme/palette';
import { radius, spacing } from '../../theme/tokens';

export const FRAME_PADDING = spacing.md;
export const GAP = spacing.sm;

const row = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: GAP,
} as const;

// A size of 0 with `flex` makes a LinearLayout share its space regardless of the content.
export const layouts = {
  row,
  flexibleRow: { ...row, height: 0, flex: 1 },
  flexibleColumn: { width: 0, flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
} as const;

export const toHexColor = (color: string): HexColor => `#${color.slice(1)}`;

export function createLinkClick(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

interface LabelProps {
  text: string;
  color: string;
  size: number;
  isBold?: boolean;
  maxLines?: number;
}

export function Label({ text, color, size, isBold, maxLines = 1 }: LabelProps) {
  const style = {
    color: toHexColor(color),
    fontSize: size,
    fontWeight: isBold ? 'bold' : 'normal',
  } as const;
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

export function Glyph({ icon, color }: { icon: IconGlyphs; color: string }) {
  const character = String.fromCodePoint(Number(Ionicons.glyphMap[icon.ionicon]));
  return (
    <IconWidget font="Ionicons" icon={character} size={18} style={{ color: toHexColor(color) }} />
  );
}

export function Frame({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel="Afterbell"
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: FRAME_PADDING,
        flexGap: GAP,
        borderRadius: radius.card,
        backgroundColor: toHexColor(THEME_COLORS[scheme].surface),
      }}
    >
      {children}
    </FlexWidget>
  );
}

interface MessageProps {
  icon: IconGlyphs;
  text: string;
  link: string;
  scheme: ColorScheme;
}

export function Message({ icon, text, link, scheme }: MessageProps) {
  const colors = THEME_COLORS[scheme];
  return (
    <FlexWidget {...createLinkClick(link, text)} style={layouts.flexibleRow}>
      <Glyph icon={icon} color={colors.accent} />
      <FlexWidget style={layouts.flexibleColumn}>
        <Label text={text} color={colors.text} size={13} maxLines={3} />
      </FlexWidget>
    </FlexWidget>
  );
}
