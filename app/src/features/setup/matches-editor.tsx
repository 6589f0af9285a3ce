import {
  createDefaultMatch,
  getDefaultFormat,
  describeLineup,
  describeStrokes,
  getItem,
  getMatchTitle,
  type Match,
} from '@golf/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import type { OpenRound } from '../rounds/round-gate';
import { MatchSheet } from './match-sheet';

export function MatchList({
  round,
  result,
  onPress,
}: Pick<OpenRound, 'round' | 'result'> & { onPress?(match: Match): void }): ReactNode {
  if (round.matches.length === 0)
    return <Text color="textMuted">No matches yet. Without one, the round just keeps the card.</Text>;
  return (
    <Panel>
      {round.matches.map((match, index) => (
        <ListRow
          key={match.id}
          title={`${getMatchTitle(match)}: ${describeLineup(round, match)}`}
          subtitle={describeStrokes(round, getItem(result.matches, index))}
          onPress={onPress && (() => onPress(match))}
        />
      ))}
    </Panel>
  );
}

export function MatchesEditor({ syncedRound, round, result }: OpenRound): ReactNode {
  const { createId } = useServices();
  const [editedMatch, setEditedMatch] = useState<Match | null>(null);
  const addMatch = (): void => {
    const playerIds = round.players.map((player) => player.id);
    setEditedMatch(createDefaultMatch(createId(), getDefaultFormat(playerIds.length), playerIds));
  };
  return (
    <Section title="Matches">
      <MatchList round={round} result={result} onPress={setEditedMatch} />
      <Button label="Add a match" variant="secondary" icon={Plus} onPress={addMatch} />
      {editedMatch && (
        <MatchSheet
          round={round}
          initialMatch={editedMatch}
          onSave={(match) => syncedRound.submitOps({ type: 'putMatch', match })}
          onRemove={
            round.matches.some(({ id }) => id === editedMatch.id)
              ? () => syncedRound.submitOps({ type: 'removeMatch', matchId: editedMatch.id })
              : undefined
          }
          onClose={() => setEditedMatch(null)}
        />
      )}
    </Section>
  );
}
