import { getMatchTitle, writeMatchStory } from '@golf/core';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { MatchViewProps } from '../scoring/match-status';
import { StoryHeading } from './story-panel';

/** The headline of a final match's story, and the way to the rest. */
export function StoryTeaser({ round, matchResult }: MatchViewProps): ReactNode {
  return (
    <Panel isPadded>
      <StoryHeading
        matchTitle={getMatchTitle(matchResult.match)}
        headline={writeMatchStory(round, matchResult).headline}
      />
      <Text color="textMuted">
        Pro writes up every match, past ones too: the turning point, the close-out and what it did to the rivalry.
      </Text>
      <Button label="Read the story with Pro" variant="secondary" icon={Lock} onPress={() => router.push('/paywall')} />
    </Panel>
  );
}
