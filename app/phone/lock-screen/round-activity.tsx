import { Circle, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { activityBackgroundTint, font, foregroundStyle, frame, lineLimit, padding } from '@expo/ui/swift-ui/modifiers';
import { LIVE_ACTIVITY_NAME, type LockScreenContent } from '@golf/core';
import { createLiveActivity, type LiveActivityEnvironment, type LiveActivityLayout } from 'expo-widgets';

/** The widget extension evaluates this function's source alone, so it cannot import the theme's colours. */
function renderRoundActivity(content: LockScreenContent, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const colors = { band: '#0A1633', text: '#FFFFFF', muted: '#B4C0DC', accent: '#FFC72C', A: '#FF8F9C', B: '#92B7FF' };
  const captionStyle = [font({ size: 13, weight: 'semibold' }), foregroundStyle(colors.muted), lineLimit(1)];
  const accentStyle = [font({ size: 14, weight: 'bold' }), foregroundStyle(colors.accent), lineLimit(1)];
  const progress = environment.isStale ? `${content.progress} · open to refresh` : content.progress;

  const matchRows = (
    <VStack alignment="leading" spacing={4}>
      {content.matches.map((match, index) => (
        <HStack key={index} spacing={8}>
          <Circle
            modifiers={[
              frame({ width: 8, height: 8 }),
              foregroundStyle(match.leadingSide ? colors[match.leadingSide] : colors.muted),
            ]}
          />
          <Text
            modifiers={[
              font({ size: index === 0 ? 22 : 15, weight: 'bold' }),
              foregroundStyle(colors.text),
              lineLimit(index === 0 ? 2 : 1),
            ]}
          >
            {match.status}
          </Text>
          <Spacer />
          <Text modifiers={captionStyle}>{match.title}</Text>
        </HStack>
      ))}
    </VStack>
  );
  return {
    banner: (
      <VStack alignment="leading" spacing={6} modifiers={[padding({ all: 14 }), activityBackgroundTint(colors.band)]}>
        <HStack>
          <Text modifiers={captionStyle}>{content.title}</Text>
          <Spacer />
          <Text modifiers={accentStyle}>{`${content.compactStatus} · ${progress}`}</Text>
        </HStack>
        {matchRows}
      </VStack>
    ),
    compactLeading: <Text modifiers={accentStyle}>{content.compactStatus}</Text>,
    compactTrailing: <Text modifiers={captionStyle}>{content.progress}</Text>,
    minimal: <Image systemName="flag.fill" color={colors.accent} />,
    expandedLeading: <Text modifiers={accentStyle}>{content.compactStatus}</Text>,
    expandedTrailing: <Text modifiers={captionStyle}>{content.progress}</Text>,
    expandedBottom: matchRows,
  };
}

export const roundActivity = createLiveActivity(LIVE_ACTIVITY_NAME, renderRoundActivity);
