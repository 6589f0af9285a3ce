import {
  ApiError,
  createRematchSetup,
  exceedsFreePlayerLimit,
  FREE_PLAYER_LIMIT_MESSAGE,
  listPlayerCandidates,
  toUserCandidate,
  type Person,
  type PlayerCandidate,
} from '@golf/core';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAccount, useUser } from '../../account/context';
import { NetworkError } from '../../api/errors';
import { useServices } from '../../services/context';
import { getTodayDate } from '../../ui/format-date';
import { showError } from '../../ui/toasts';
import { usePeople } from '../friends/use-people';
import { getRoundPath } from './round-paths';

const HANDICAP_REFRESH_TIMEOUT_MS = 2000;

/** Falls back to the cached handicaps when the refresh fails or times out. */
async function fetchCandidates(peopleQuery: UseQueryResult<Person[]>): Promise<PlayerCandidate[]> {
  const timeout = new Promise<typeof peopleQuery>((resolve) =>
    setTimeout(() => resolve(peopleQuery), HANDICAP_REFRESH_TIMEOUT_MS),
  );
  const { data: people = [] } = await Promise.race([peopleQuery.refetch(), timeout]);
  return listPlayerCandidates(people);
}

/** Starts and opens a rematch of the round with `roundId`. It works offline once that round is on this device. */
export function usePlayAgainMutation(roundId: string): UseMutationResult<string, unknown, void> {
  const { rounds } = useAccount();
  const user = useUser();
  const peopleQuery = usePeople();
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
        candidates: [toUserCandidate(user), ...(await fetchCandidates(peopleQuery))],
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
