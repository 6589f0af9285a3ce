import { applyChannelMessage, scoreRound } from '@golf/core';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePublicApi } from '../../account/context';
import { readJson } from '../../api/client';
import { isAccessError } from '../../api/errors';
import { useChannel } from '../../sync/use-channel';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { SPACING } from '../../ui/theme';
import { RoundReport } from '../result/round-report';
import { RoundStatusTag } from '../rounds/round-card';

const RETRY_INTERVAL_MS = 4000;

const styles = StyleSheet.create({ status: { paddingRight: SPACING.md } });

/** The spectator's view. It opens no local database, so that any number of tabs can follow. */
export function FollowScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const api = usePublicApi();
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: ['follow', code],
    queryFn: () => readJson(api.follow[':code'].$get({ param: { code: encodeURIComponent(code) } })),
    refetchInterval: ({ state }) => (state.error && !isAccessError(state.error) ? RETRY_INTERVAL_MS : false),
  });
  const query = useQuery(options);
  const snapshot = query.data?.type === 'round' && !isAccessError(query.error) ? query.data : null;

  useChannel(snapshot && `follow:${code}`, undefined, {
    onSyncNeeded: () => void query.refetch(),
    onMessage: (message) => {
      const current = queryClient.getQueryData(options.queryKey);
      // An answer still in flight may be older than this message, so it is replaced instead of patched.
      const next =
        current?.type === 'round' && queryClient.isFetching(options) === 0
          ? applyChannelMessage(current, message)
          : null;
      if (next) queryClient.setQueryData(options.queryKey, next);
      else void query.refetch();
    },
  });

  if (query.data?.type === 'event') return <Redirect href={`/tv/${code}`} />;
  const result = snapshot && scoreRound(snapshot.round);
  return (
    <Screen
      overline={`Following ${code}`}
      title={snapshot?.round.courseName ?? 'Follow live'}
      onBack={goBack}
      actions={
        result && (
          <View style={styles.status}>
            <RoundStatusTag status={result.status} />
          </View>
        )
      }
    >
      <QueryView query={query}>
        {() => snapshot && result && <RoundReport round={snapshot.round} result={result} />}
      </QueryView>
    </Screen>
  );
}
