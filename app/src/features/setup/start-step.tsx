import { formatCount, joinNames } from '@golf/core';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { formatDate } from '../../ui/format-date';
import { Column, Panel } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { showError } from '../../ui/toasts';
import type { OpenRound } from '../rounds/round-gate';
import { MatchList } from './matches-editor';
import { getStepLabel } from './steps';
import { HeadToHead } from '../rivalries/head-to-head';

export function StartStep({ syncedRound, round, result, onBack }: OpenRound & { onBack(): void }): ReactNode {
  const startRound = (): Promise<void> => syncedRound.submitOps({ type: 'start' }).catch(showError);
  return (
    <Screen
      overline={getStepLabel('start')}
      title="On the first tee"
      onBack={onBack}
      footer={<Button label="Start round" icon={Flag} onPress={startRound} />}
    >
      <Panel isPadded>
        <Column gap="xs">
          <Text variant="label" color="textMuted">
            {formatDate(round.date)} · {formatCount(round.holes.length, 'hole')} from hole {round.holes[0]}
          </Text>
          <Text variant="title">{round.courseName}</Text>
          <Text color="textMuted">{joinNames(round.players.map((player) => player.name))}</Text>
        </Column>
      </Panel>
      <Section title="Matches">
        <MatchList round={round} result={result} />
      </Section>
      <HeadToHead round={round} />
    </Screen>
  );
}
