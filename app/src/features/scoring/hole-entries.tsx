import { findPlayerSide, getBallName, getBallTee, getItem, listWolfTurns, type PublicRound } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describeBallProgress, listHoleStrokes } from './ball-details';
import { BallRow } from './ball-row';
import type { CardEdits } from './use-card-edits';
import type { GroupCard } from './use-card-position';
import { WolfPickRow } from './wolf-pick-row';

const MAX_ROW_HEIGHT = 100;

interface HoleEntriesProps {
  round: PublicRound;
  card: GroupCard;
  hole: number;
  edits: CardEdits;
}

const styles = StyleSheet.create({ rows: { flexGrow: 1 } });

/** The wolf's pick and each ball's score on one hole. The rows grow into the screen's spare height. */
export function HoleEntries({ round, card: { balls, matchResults }, hole, edits }: HoleEntriesProps): ReactNode {
  const maxHeight = balls.length * MAX_ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const mainMatch = matchResults[0]?.match;
  return (
    <>
      {listWolfTurns(round, matchResults, hole).map((turn) => (
        <WolfPickRow key={turn.matchId} players={round.players} turn={turn} onPick={edits.pickPartner} />
      ))}
      <View style={[styles.rows, { maxHeight }]}>
        {balls.map((ball) => (
          <BallRow
            key={ball.id}
            ballId={ball.id}
            ballName={getBallName(round, ball)}
            side={mainMatch ? findPlayerSide(mainMatch, ball.playerIds[0]) : null}
            hole={hole}
            par={getItem(getBallTee(round, ball).pars, hole - 1)}
            gross={round.scores[ball.id]?.[hole]?.gross ?? null}
            strokes={listHoleStrokes(round, matchResults, ball, hole)}
            detail={describeBallProgress(round, ball, hole)}
            onScore={edits.enterScore}
          />
        ))}
      </View>
    </>
  );
}
