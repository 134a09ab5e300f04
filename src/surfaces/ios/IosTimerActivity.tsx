import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { SnapshotTimer } from '../timerSnapshot';

interface IosTimerActivityProps extends SnapshotTimer {
  sinceText: string;
  stopLink: string;
}

/** The widget extension evaluates this function's source, so it cannot refer to module scope. */
export function IosTimerActivity(
  { category, startMs, sinceText, stopLink }: IosTimerActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  // The Dynamic Island is black in both schemes.
  const islandColor = category.colors.dark;

  function renderChip(symbol: typeof category.symbol, color: string) {
    const shape = [frame({ width: 44, height: 44 }), background(`${color}24`), clipShape('circle')];
    return (
      <Image
        systemName={symbol}
        modifiers={[font({ size: 18 }), foregroundStyle(color), ...shape]}
      />
    );
  }

  // A timer `Text` fills the proposed width, so each has a `maxWidth`.
  function renderElapsedTime(size: number, maxWidth: number) {
    return (
      <Text
        date={new Date(startMs)}
        dateStyle="timer"
        modifiers={[
          font({ size, weight: size > 20 ? 'light' : 'semibold' }),
          monospacedDigit(),
          lineLimit(1),
          minimumScaleFactor(0.6),
          multilineTextAlignment('trailing'),
          frame({ maxWidth }),
        ]}
      />
    );
  }

  function renderSummary(color: string, inset: number) {
    const secondaryStyle = foregroundStyle({ type: 'hierarchical', style: 'secondary' });
    return (
      <HStack spacing={12} modifiers={[padding({ all: inset })]}>
        {renderChip(category.symbol, color)}
        <VStack alignment="leading">
          <Text modifiers={[font({ size: 15, weight: 'semibold' }), lineLimit(2)]}>
            {category.name}
          </Text>
          <Text modifiers={[font({ size: 13 }), secondaryStyle, lineLimit(1)]}>{sinceText}</Text>
        </VStack>
        <Spacer minLength={0} />
        {renderElapsedTime(28, 104)}
        {/* A link, because a button's press is lost while the app's JavaScript is not running. */}
        <Link destination={stopLink} modifiers={[accessibilityLabel(category.stopLabel)]}>
          {renderChip('stop.fill', color)}
        </Link>
      </HStack>
    );
  }

  const islandIcon = (
    <Image
      systemName={category.symbol}
      size={15}
      color={islandColor}
      modifiers={[accessibilityLabel(category.name)]}
    />
  );
  return {
    banner: renderSummary(category.colors[environment.colorScheme], 16),
    bannerSmall: (
      <HStack spacing={8} modifiers={[padding({ all: 12 })]}>
        {islandIcon}
        {renderElapsedTime(28, 120)}
      </HStack>
    ),
    expandedBottom: renderSummary(islandColor, 4),
    compactLeading: islandIcon,
    compactTrailing: renderElapsedTime(14, 56),
    minimal: islandIcon,
  };
}
