import {
  findPlayerSide,
  formatToPar,
  getBallName,
  getBallTee,
  getItem,
  listRoundBalls,
  sumGrossScores,
  type Ball,
  type PublicRound,
} from '@golf/core';
import { useFocusEffect } from 'expo-router';
import Table from 'lucide-react-native/icons/table';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { showError } from '../../ui/toasts';
import type { OpenRound } from '../rounds/round-gate';
import { SyncBadge } from '../rounds/sync-badge';
import { SyncNotices } from '../rounds/sync-notices';
import { Scorecard } from '../scorecard/scorecard';
import { BallRow } from './ball-row';
import { HoleNavigator } from './hole-navigator';
import { MatchBanner } from './match-banner';
import { useCurrentHole } from './use-current-hole';
import { useScoreEntry } from './use-score-entry';

interface ScoringViewProps extends OpenRound {
  menu: ReactNode;
  onBack?(): void;
  onShowResult(): void;
}

/** Returns the ball's running score and who entered its cell, as in "+3 · by Sam". */
function describeBallProgress(round: PublicRound, ball: Ball, hole: number): string {
  const { toPar, holedCount } = sumGrossScores(round, ball, round.holes);
  const cell = round.scores[ball.id]?.[hole];
  const author = cell?.gross ? round.players.find((player) => player.id === cell.enteredBy) : undefined;
  return [holedCount > 0 && formatToPar(toPar), author && `by ${author.name}`].filter(Boolean).join(' · ');
}

/** The scoring screen's content. It needs no account, so that a guest's link can use it too. */
export function ScoringView({ syncedRound, round, result, menu, onBack, onShowResult }: ScoringViewProps): ReactNode {
  useFocusEffect(useServices().device.keepScreenAwake);
  const balls = listRoundBalls(round);
  const [hole, setHole] = useCurrentHole(round, balls);
  const { enterScore, undoScore } = useScoreEntry(syncedRound, setHole);
  const [isCardOpen, setIsCardOpen] = useState(false);
  const [mainMatch] = round.matches;
  const [mainResult] = result.matches;
  const [firstBall] = balls;

  const isFinal = result.status === 'final';
  const canFinish = !isFinal && mainResult !== undefined && result.matches.every((matchResult) => matchResult.isFinal);
  const finishRound = (): Promise<void> =>
    syncedRound.submitOps({ type: 'finish', ending: 'settle' }).then(onShowResult, showError);

  return (
    <Screen
      title={round.courseName}
      layout="flush"
      onBack={onBack}
      actions={
        <>
          <SyncBadge syncedRound={syncedRound} />
          {menu}
        </>
      }
      footer={
        <>
          {canFinish && <Button label="Finish round" onPress={finishRound} />}
          {isFinal && <Button label="See result" onPress={onShowResult} />}
          <Row>
            <Button
              label="Undo"
              variant="secondary"
              icon={Undo2}
              isFlexible
              isDisabled={!undoScore}
              onPress={() => undoScore?.()}
            />
            <Button label="Scorecard" variant="secondary" icon={Table} isFlexible onPress={() => setIsCardOpen(true)} />
          </Row>
        </>
      }
    >
      {round.matches.map((match, index) => (
        <MatchBanner key={match.id} round={round} match={match} matchResult={getItem(result.matches, index)} />
      ))}
      <SyncNotices syncedRound={syncedRound} />
      {firstBall && (
        <HoleNavigator holes={round.holes} hole={hole} tee={getBallTee(round, firstBall)} onChange={setHole} />
      )}
      {balls.map((ball) => (
        <BallRow
          key={ball.id}
          ballId={ball.id}
          ballName={getBallName(round, ball)}
          side={mainMatch ? findPlayerSide(mainMatch, ball.playerIds[0]) : null}
          hole={hole}
          par={getItem(getBallTee(round, ball).pars, hole - 1)}
          gross={round.scores[ball.id]?.[hole]?.gross ?? null}
          strokeCount={mainResult?.balls.find(({ id }) => id === ball.id)?.strokes[round.holes.indexOf(hole)] ?? 0}
          detail={describeBallProgress(round, ball, hole)}
          onScore={enterScore}
        />
      ))}
      {isCardOpen && (
        <Sheet title="Scorecard" onClose={() => setIsCardOpen(false)}>
          <Scorecard round={round} matchResult={mainResult} />
        </Sheet>
      )}
    </Screen>
  );
}
