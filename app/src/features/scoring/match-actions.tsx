import { getSideName, sideSchema } from '@golf/core';
import type { MatchPlayResult, OpPayload, PublicRound, Side } from '@golf/core';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import type { UndoableOp } from './use-card-edits';

interface MatchActionsProps {
  round: PublicRound;
  matchResult: MatchPlayResult;
  onSubmit(undoableOp: UndoableOp): void;
}

export function PressRemovalActions({ round, matchResult, onSubmit }: MatchActionsProps): ReactNode {
  const presses = round.presses.filter(({ matchId }) => matchId === matchResult.match.id);
  if (presses.length === 0) return null;
  return (
    <Disclosure title="Take back a press">
      {presses.map((press) => (
        <Button
          key={`${press.segment}:${press.startHole}`}
          label={`The ${press.segment} press from ${press.startHole}`}
          variant="secondary"
          onPress={() =>
            onSubmit({
              op: { type: 'removePress', press },
              inverseOp: { type: 'press', press },
              undoMessage: 'Press restored.',
            })
          }
        />
      ))}
    </Disclosure>
  );
}

export function ConcessionActions({ round, matchResult, onSubmit }: MatchActionsProps): ReactNode {
  const { match, concession, holesCounted, isFinal } = matchResult;
  const concededSide = concession?.side ?? null;
  const createOp = (side: Side | null): OpPayload => ({ type: 'concede', matchId: match.id, side, holesCounted });
  const setConcededSide = (side: Side | null): void =>
    onSubmit({
      op: createOp(side),
      inverseOp: createOp(concededSide),
      undoMessage: concededSide ? 'Concession restored.' : 'Concession taken back.',
    });

  if (concededSide)
    return <Button label="Take back the concession" variant="secondary" onPress={() => setConcededSide(null)} />;
  if (isFinal) return null;
  return (
    <Disclosure title="Concede the match" summary="It loses every bet that is still open.">
      {sideSchema.options.map((side) => (
        <Button
          key={side}
          label={`Concede for ${getSideName(round, match.sides, side)}`}
          variant="secondary"
          onPress={() => setConcededSide(side)}
        />
      ))}
    </Disclosure>
  );
}
