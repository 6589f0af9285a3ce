import { ApiError, type Gross } from '@golf/core';
import { useCallback, useState } from 'react';
import { useServices } from '../../services/context';
import type { SyncedRound } from '../../sync/synced-round';
import { showError } from '../../ui/toasts';

interface UndoEntry {
  ballId: string;
  hole: number;
  previousGross: Gross;
}

interface ScoreEntry {
  enterScore(ballId: string, hole: number, gross: Gross): void;
  /** Null when there is nothing to undo. */
  undoScore: (() => void) | null;
}

function showSaveError(error: unknown): void {
  showError(
    error instanceof ApiError
      ? error
      : new ApiError('internal', 'That score wasn’t saved. Free some space on this phone and tap it again.'),
  );
}

/** `showHole` is called with the hole that an undo changed. */
export function useScoreEntry(syncedRound: SyncedRound, showHole: (hole: number) => void): ScoreEntry {
  const { device } = useServices();
  const [undoStack, setUndoStack] = useState<UndoEntry[]>([]);

  const enterScore = useCallback(
    (ballId: string, hole: number, gross: Gross): void => {
      const previousGross = syncedRound.round?.scores[ballId]?.[hole]?.gross ?? null;
      const handleSaved = (): void => {
        device.playScoreHaptic();
        if (gross !== previousGross) setUndoStack((stack) => [...stack, { ballId, hole, previousGross }]);
      };
      syncedRound.submitScore(ballId, hole, gross).then(handleSaved, showSaveError);
    },
    [device, syncedRound],
  );

  const lastEntry = undoStack[undoStack.length - 1];
  if (!lastEntry) return { enterScore, undoScore: null };
  const undoScore = (): void => {
    setUndoStack(undoStack.slice(0, -1));
    syncedRound
      .submitScore(lastEntry.ballId, lastEntry.hole, lastEntry.previousGross)
      .then(() => showHole(lastEntry.hole), showSaveError);
  };
  return { enterScore, undoScore };
}
