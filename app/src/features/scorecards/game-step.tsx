import {
  createDefaultMatch,
  createPaperScoreOps,
  findPaperScoresError,
  getDefaultFormat,
  getLastScoredHole,
  replayOps,
  requireDefined,
  scoreRound,
  type Match,
  type PaperScores,
  type RoundSetup,
} from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { showError } from '../../ui/toasts';
import { getRoundPath } from '../rounds/round-paths';
import { MatchSheet } from '../setup/match-sheet';
import { MatchList } from '../setup/matches-editor';

interface GameStepProps {
  overline: string;
  setup: RoundSetup;
  scores: PaperScores;
  onMatchesChange(matches: Match[]): void;
  onBack(): void;
}

export function GameStep({ overline, setup, scores, onMatchesChange, onBack }: GameStepProps): ReactNode {
  const { rounds, userId } = useAccount();
  const { createId } = useServices();
  const [roundId] = useState(createId);
  const [editedMatch, setEditedMatch] = useState<Match | null>(null);

  const createOp = { type: 'create', id: roundId, updatedAt: 0, setup } as const;
  const round = requireDefined(
    replayOps(null, [createOp], { roundId, actor: { type: 'user', userId } }),
    'the round of setup',
  );
  const needsWolfPicks = setup.matches.some((match) => match.format === 'wolf');
  const lastScoredHole = getLastScoredHole(Object.values(scores));
  const hasEndedEarly = lastScoredHole < Math.max(...setup.holes) && !needsWolfPicks;
  const saveRound = async (): Promise<void> => {
    const syncedRound = await rounds.createRound(setup, roundId);
    const ops = createPaperScoreOps(round, scores);
    if (hasEndedEarly) ops.push({ type: 'finish', ending: 'settle' });
    await syncedRound.submitOps(...ops);
    router.replace(getRoundPath(roundId, needsWolfPicks ? 'live' : 'final'));
  };
  const saving = useMutation({ mutationFn: saveRound, onError: showError });

  const { matches, players } = setup;
  const addMatch = (): void => {
    const playerIds = players.map((player) => player.id);
    setEditedMatch(createDefaultMatch(createId(), getDefaultFormat(playerIds.length), playerIds));
  };
  const isExistingMatch = matches.some((match) => match.id === editedMatch?.id);
  const putMatch = (match: Match): void =>
    onMatchesChange(
      isExistingMatch ? matches.map((other) => (other.id === match.id ? match : other)) : [...matches, match],
    );
  const removeMatch = (): void => onMatchesChange(matches.filter((match) => match.id !== editedMatch?.id));

  const error = findPaperScoresError(round, scores);
  return (
    <Screen
      overline={overline}
      title="What was the game?"
      onBack={onBack}
      footer={
        <>
          <Banner message={error} />
          <Button
            label={needsWolfPicks ? 'Next: the wolf’s picks' : 'See the result'}
            isDisabled={error !== null}
            isBusy={saving.isPending}
            onPress={saving.mutate}
          />
        </>
      }
    >
      {hasEndedEarly && (
        <Banner message={`The scores stop after hole ${lastScoredHole}. Open matches are settled as they stood.`} />
      )}
      <Section title="Matches">
        <MatchList round={round} result={scoreRound(round)} onPress={setEditedMatch} />
        {matches.length > 0 && (
          <Text variant="caption" color="textMuted">
            Tap a match to change its format, sides or stakes.
          </Text>
        )}
        <Button label="Add a match" variant="secondary" icon={Plus} onPress={addMatch} />
      </Section>
      {editedMatch && (
        <MatchSheet
          round={round}
          initialMatch={editedMatch}
          onSave={putMatch}
          onRemove={isExistingMatch ? removeMatch : undefined}
          onClose={() => setEditedMatch(null)}
        />
      )}
    </Screen>
  );
}
