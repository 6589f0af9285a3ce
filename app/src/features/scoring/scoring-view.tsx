import { describeWaiting, getBallTee, isNassau, type MatchResult } from '@golf/core';
import { useFocusEffect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import { showError } from '../../ui/toasts';
import { MatchDetailsSheet } from '../result/match-details-sheet';
import { PointsTable } from '../result/points-table';
import { GroupTabs } from '../rounds/group-tabs';
import type { OpenRound } from '../rounds/round-gate';
import { SyncBadge } from '../rounds/sync-badge';
import { SyncNotices } from '../rounds/sync-notices';
import { RoundScorecard } from '../scorecard/round-scorecard';
import { HoleEntries } from './hole-entries';
import { HoleNavigator } from './hole-navigator';
import { ConcessionActions, PressRemovalActions } from './match-actions';
import { MatchBanner, MatchRow } from './match-banner';
import { createMatchStatus } from './match-status';
import { listPressOptions, PressSheet } from './press-sheet';
import { ScoringToolbar, type ScoringSheet } from './scoring-toolbar';
import { useCardEdits } from './use-card-edits';
import { useCardPosition } from './use-card-position';

/** Further matches go below the scores, so that four players always fit on the screen. */
const MAX_MATCH_ROWS_ABOVE_SCORES = 2;

interface ScoringViewProps extends OpenRound {
  menu: ReactNode;
  /** Shown below the scores until the first hole is complete. */
  firstTeeContent?: ReactNode;
  onBack?(): void;
  onShowResult(): void;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  firstTee: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

/** The scoring screen's content. It needs no account, so that a guest's link can use it too. */
export function ScoringView({
  syncedRound,
  round,
  result,
  menu,
  firstTeeContent,
  onBack,
  onShowResult,
}: ScoringViewProps): ReactNode {
  useFocusEffect(useServices().device.keepScreenAwake);
  const { myPlayerId } = syncedRound;
  const { groups, group, hole, card, showPosition, showHole, showGroup } = useCardPosition(round, result, myPlayerId);
  const edits = useCardEdits(syncedRound, group, showPosition);
  const [openSheet, setOpenSheet] = useState<ScoringSheet | null>(null);
  const [openMatchId, setOpenMatchId] = useState<string | null>(null);

  const [mainResult, ...otherResults] = card.matchResults;
  const [firstBall] = card.balls;
  const openResult = result.matches.find(({ match }) => match.id === openMatchId);
  const pressOptions = listPressOptions(round, card.matchResults);
  const isGuest = round.players.some(({ id, userId }) => id === myPlayerId && userId === null);
  const isFinal = result.status === 'final';
  const canFinish = !isGuest && !isFinal && mainResult && result.matches.every((matchResult) => matchResult.isFinal);

  const finishRound = (): Promise<void> =>
    syncedRound.submitOps({ type: 'finish', ending: 'settle' }).then(onShowResult, showError);
  const renderMatchRow = (matchResult: MatchResult): ReactNode => (
    <MatchRow
      key={matchResult.match.id}
      matchId={matchResult.match.id}
      status={createMatchStatus(round, matchResult, mainResult && describeWaiting(round, mainResult))}
      onPress={setOpenMatchId}
    />
  );

  return (
    <Screen
      title={round.courseName}
      layout="fixed"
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
          <ScoringToolbar
            canUndo={edits.canUndo}
            hasNassau={!isFinal && card.matchResults.some(({ match }) => isNassau(match))}
            canPress={pressOptions.length > 0}
            onUndo={edits.undoLastEdit}
            onOpenSheet={setOpenSheet}
          />
        </>
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <GroupTabs groups={groups} selectedGroup={group} onSelect={showGroup} />
        {mainResult && <MatchBanner round={round} matchResult={mainResult} isFlush onPress={setOpenMatchId} />}
        {otherResults.slice(0, MAX_MATCH_ROWS_ABOVE_SCORES).map(renderMatchRow)}
        <SyncNotices syncedRound={syncedRound} />
        {firstBall && (
          <HoleNavigator
            holes={round.holes}
            hole={hole}
            firstOpenHole={card.firstOpenHole}
            tee={getBallTee(round, firstBall)}
            onChange={showHole}
          />
        )}
        <HoleEntries round={round} card={card} hole={hole} edits={edits} />
        {otherResults.slice(MAX_MATCH_ROWS_ABOVE_SCORES).map(renderMatchRow)}
        {firstTeeContent && card.openHoles[0] === round.holes[0] ? (
          <Column style={styles.firstTee}>{firstTeeContent}</Column>
        ) : null}
      </ScrollView>
      {openSheet === 'scorecard' && (
        <Sheet title="Scorecard" onClose={() => setOpenSheet(null)}>
          <RoundScorecard round={round} result={result} playerId={firstBall?.playerIds[0] ?? null} />
          <PointsTable round={round} result={result} />
        </Sheet>
      )}
      {openSheet === 'press' && (
        <PressSheet
          round={round}
          options={pressOptions}
          onSubmit={edits.submitUndoableOp}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openResult && (
        <MatchDetailsSheet round={round} matchResult={openResult} onClose={() => setOpenMatchId(null)}>
          {openResult.kind === 'matchPlay' && (
            <>
              <PressRemovalActions round={round} matchResult={openResult} onSubmit={edits.submitUndoableOp} />
              {!isGuest && (
                <ConcessionActions round={round} matchResult={openResult} onSubmit={edits.submitUndoableOp} />
              )}
            </>
          )}
        </MatchDetailsSheet>
      )}
    </Screen>
  );
}
