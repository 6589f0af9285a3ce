import {
  ApiError,
  createRematchSetup,
  exceedsFreePlayerLimit,
  FREE_PLAYER_LIMIT_MESSAGE,
  toUserCandidate,
} from '@golf/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAccount, useUser } from '../../account/context';
import { NetworkError } from '../../api/errors';
import { useServices } from '../../services/context';
import { getTodayDate } from '../../ui/format-date';
import { showError } from '../../ui/toasts';
import { usePlayerCandidates } from '../friends/use-player-candidates';
import { getRoundPath } from './round-paths';

/** Starts and opens a rematch of the round with `roundId`. It works offline once that round is on this device. */
export function usePlayAgainMutation(roundId: string): UseMutationResult<string, unknown, void> {
  const { rounds } = useAccount();
  const user = useUser();
  const candidates = usePlayerCandidates();
  const { createId } = useServices();
  return useMutation({
    mutationFn: async () => {
      const source = rounds.getRound(roundId);
      await source.loading;
      if (!source.round) await source.requestSync();
      const { round, refusal } = source;
      if (!round) throw refusal ? new ApiError(refusal.code, refusal.message) : new NetworkError();

      const setup = createRematchSetup(round, {
        date: getTodayDate(),
        candidates: [toUserCandidate(user), ...candidates],
        createId,
      });
      if (exceedsFreePlayerLimit(setup) && !user.isPro)
        throw new ApiError('subscriptionRequired', FREE_PLAYER_LIMIT_MESSAGE);
      return (await rounds.createRound(setup)).id;
    },
    onSuccess: (createdRoundId) => router.push(getRoundPath(createdRoundId, 'live')),
    onError: showError,
  });
}
