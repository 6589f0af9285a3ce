import { ApiError, type Gross, type OpPayload, type WolfTurn } from '@golf/core';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../services/context';
import type { SyncedRound } from '../../sync/synced-round';
import { showError, showToast } from '../../ui/toasts';
import type { CardPosition } from './use-card-position';

export interface UndoableOp {
  op: OpPayload;
  inverseOp: OpPayload;
  /** Shown after an undo, because the op's effect is not on the hole's rows. */
  undoMessage: string;
}

/** Every function keeps its identity while the group stays the same. */
export interface CardEdits {
  enterScore(ballId: string, hole: number, gross: Gross): void;
  pickPartner(turn: WolfTurn, partnerId: string | null): void;
  submitUndoableOp(undoableOp: UndoableOp): void;
  canUndo: boolean;
  undoLastEdit(): void;
}

function showSaveError(error: unknown): void {
  showError(
    error instanceof ApiError
      ? error
      : new ApiError('internal', 'That wasn’t saved. Free some space on this phone and tap it again.'),
  );
}

/** `showPosition` is called with the hole that an undo changed. */
export function useCardEdits(
  syncedRound: SyncedRound,
  group: number,
  showPosition: (position: CardPosition) => void,
): CardEdits {
  const { device } = useServices();
  const undoStackRef = useRef<(() => Promise<void>)[]>([]);
  const [canUndo, setCanUndo] = useState(false);

  const trackEdit = useCallback(
    (saving: Promise<void>, undoEdit: (() => Promise<void>) | null): void => {
      saving.then(() => {
        device.playScoreHaptic();
        if (undoEdit) undoStackRef.current.push(undoEdit);
        setCanUndo(undoStackRef.current.length > 0);
      }, showSaveError);
    },
    [device],
  );

  const enterScore = useCallback(
    (ballId: string, hole: number, gross: Gross): void => {
      const previousGross = syncedRound.round?.scores[ballId]?.[hole]?.gross ?? null;
      const undoScore = (): Promise<void> =>
        syncedRound.submitScore(ballId, hole, previousGross).then(() => showPosition({ group, hole }));
      trackEdit(syncedRound.submitScore(ballId, hole, gross), gross === previousGross ? null : undoScore);
    },
    [group, showPosition, syncedRound, trackEdit],
  );

  const pickPartner = useCallback(
    ({ matchId, hole, wolfId, pick: previousPick }: WolfTurn, partnerId: string | null): void => {
      const undoPick = (): Promise<void> =>
        syncedRound
          .submitOps({ type: 'pick', pick: previousPick ?? { matchId, hole, wolfId: null, partnerId: null } })
          .then(() => showPosition({ group, hole }));
      const saving = syncedRound.submitOps({ type: 'pick', pick: { matchId, hole, wolfId, partnerId } });
      trackEdit(saving, partnerId === previousPick?.partnerId ? null : undoPick);
    },
    [group, showPosition, syncedRound, trackEdit],
  );

  const submitUndoableOp = useCallback(
    ({ op, inverseOp, undoMessage }: UndoableOp): void =>
      trackEdit(syncedRound.submitOps(op), () => syncedRound.submitOps(inverseOp).then(() => showToast(undoMessage))),
    [syncedRound, trackEdit],
  );

  const undoLastEdit = useCallback((): void => {
    const undoEdit = undoStackRef.current.pop();
    setCanUndo(undoStackRef.current.length > 0);
    undoEdit?.().catch(showSaveError);
  }, []);

  return { enterScore, pickPartner, submitUndoableOp, canUndo, undoLastEdit };
}
