import { createDefaultMatch, describeHouseRules, describeLineup, describeStrokes, getMatchTitle } from '@golf/core';
import { getDefaultFormat, getMatchPlayerIds, type Match, type PublicRound } from '@golf/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { ConfirmSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showError, showToast } from '../../ui/toasts';
import type { OpenRound } from '../rounds/round-gate';
import { FORMAT_ICONS } from './format-picker';
import { MatchSheet } from './match-sheet';
import { createMatchOps } from './setup-ops';

export function MatchList({
  round,
  result,
  onPress,
}: Pick<OpenRound, 'round' | 'result'> & { onPress?(match: Match): void }): ReactNode {
  if (round.matches.length === 0)
    return <Text color="textMuted">No matches yet. Without one, the round just keeps the card.</Text>;
  return (
    <Panel>
      {result.matches.map((matchResult) => {
        const { match } = matchResult;
        return (
          <ListRow
            key={match.id}
            icon={FORMAT_ICONS[match.format]}
            title={`${getMatchTitle(match)}: ${describeLineup(round, match)}`}
            subtitle={`${describeStrokes(round, matchResult)}\n${describeHouseRules(match)}`}
            onPress={onPress && (() => onPress(match))}
          />
        );
      })}
    </Panel>
  );
}

/** Players without a match come first, by playing group, so that each new match takes the next group. */
function listPlayerIdsForNewMatch(round: PublicRound): string[] {
  const matchedIds = new Set(round.matches.flatMap(getMatchPlayerIds));
  return [...round.players]
    .sort(
      (left, right) => Number(matchedIds.has(left.id)) - Number(matchedIds.has(right.id)) || left.group - right.group,
    )
    .map((player) => player.id);
}

export function MatchesEditor({ syncedRound, round, result }: OpenRound): ReactNode {
  const { createId } = useServices();
  const [editedMatch, setEditedMatch] = useState<Match | null>(null);
  const [unconfirmedRemovalId, setUnconfirmedRemovalId] = useState<string | null>(null);

  const addMatch = (): void =>
    setEditedMatch(
      createDefaultMatch(createId(), getDefaultFormat(round.players.length), listPlayerIdsForNewMatch(round)),
    );
  const removeMatch = async (match: Match): Promise<void> => {
    const hasDecisions = [...round.presses, ...round.wolfPicks, ...round.concessions].some(
      ({ matchId }) => matchId === match.id,
    );
    if (hasDecisions) return setUnconfirmedRemovalId(match.id);
    await syncedRound.submitOps({ type: 'removeMatch', matchId: match.id });
    showToast('Match removed.', () => syncedRound.submitOps({ type: 'putMatch', match }).catch(showError));
  };
  const confirmRemoval = (matchId: string): void => {
    setUnconfirmedRemovalId(null);
    syncedRound.submitOps({ type: 'removeMatch', matchId }).catch(showError);
  };

  return (
    <Section title="Matches">
      <MatchList round={round} result={result} onPress={setEditedMatch} />
      <Button label="Add a match" variant="secondary" icon={Plus} onPress={addMatch} />
      {editedMatch && !unconfirmedRemovalId && (
        <MatchSheet
          round={round}
          initialMatch={editedMatch}
          onSave={(match) => syncedRound.submitOps(...createMatchOps(round, match))}
          onRemove={round.matches.some(({ id }) => id === editedMatch.id) ? () => removeMatch(editedMatch) : undefined}
          onClose={() => setEditedMatch(null)}
        />
      )}
      {unconfirmedRemovalId && (
        <ConfirmSheet
          title="Remove this match?"
          message="The scores stay. Its presses, picks and concession go, and can’t be brought back."
          confirmLabel="Remove"
          onConfirm={() => confirmRemoval(unconfirmedRemovalId)}
          onClose={() => setUnconfirmedRemovalId(null)}
        />
      )}
    </Section>
  );
}
