import { followCodeSchema } from '@golf/core';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePublicApi } from '../../account/context';
import { readJson } from '../../api/client';
import { isAccessError } from '../../api/errors';
import { useServices } from '../../services/context';
import { Button, IconButton } from '../../ui/button';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { LeaderboardView } from '../standings/leaderboard-view';
import { useLiveQuery } from '../standings/use-live-query';
import { BoardFrame } from './board-frame';
import { LandscapeBoard } from './landscape-board';

function describeStaleness(updatedAt: number): string {
  const time = new Date(updatedAt).toLocaleString(undefined, { weekday: 'short', hour: 'numeric', minute: '2-digit' });
  return `Not live. Last updated ${time}. Reconnecting…`;
}

/**
 * The spectators' view of an event: paged graphics in landscape, and one scrolling column in portrait.
 * It needs no account and opens no local database. The `present` parameter starts it in presentation mode.
 */
export function TvBoardScreen(): ReactNode {
  const { code: typedCode, present } = useLocalSearchParams<{ code: string; present?: string }>();
  const code = followCodeSchema.safeParse(typedCode).data ?? encodeURIComponent(typedCode);
  const api = usePublicApi();
  const { device } = useServices();
  const { width, height } = useWindowDimensions();
  const [isPresenting, setIsPresenting] = useState(present !== undefined);
  const query = useLiveQuery({
    channelName: `follow:${code}`,
    queryKey: ['board', code],
    queryFn: () => readJson(api.standings.board[':code'].$get({ param: { code } })),
  });
  useFocusEffect(useCallback(() => device.keepScreenAwake(), [device]));
  useFocusEffect(
    useCallback(() => (isPresenting ? device.enterPresentationMode() : undefined), [device, isPresenting]),
  );

  const openRound = (roundId: string): void => router.push(`/tv/${code}/${roundId}`);
  const presentationToggle = {
    label: isPresenting ? 'Leave full screen' : 'Full screen',
    icon: isPresenting ? Minimize : Maximize,
    onPress: () => setIsPresenting(!isPresenting),
  };
  const leaderboard = isAccessError(query.error) ? undefined : query.data;
  if (!leaderboard || width <= height) {
    return (
      <Screen
        overline={`Following ${code}`}
        title={leaderboard?.name ?? 'TV board'}
        onBack={goBack}
        actions={leaderboard && <IconButton color="onBand" {...presentationToggle} />}
      >
        <QueryView query={query}>{(data) => <LeaderboardView leaderboard={data} onOpenRound={openRound} />}</QueryView>
      </Screen>
    );
  }

  const controls = (
    <>
      <Button label="Back" variant="secondary" icon={ChevronLeft} onPress={goBack} />
      {leaderboard.featuredRounds.map(
        ({ label, roundId }) =>
          roundId !== null && (
            <Button key={label} label={`${label} scorecard`} variant="secondary" onPress={() => openRound(roundId)} />
          ),
      )}
      <Button variant="secondary" {...presentationToggle} />
    </>
  );
  return (
    <BoardFrame controls={controls}>
      <LandscapeBoard
        leaderboard={leaderboard}
        code={code}
        staleMessage={query.error && describeStaleness(query.dataUpdatedAt)}
      />
    </BoardFrame>
  );
}
