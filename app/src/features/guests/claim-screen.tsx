import { formatCount, type GuestClaimPreview } from '@golf/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useUser } from '../../account/context';
import { readJson } from '../../api/client';
import { describeError } from '../../api/errors';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toasts';
import { invalidatePeople } from '../friends/use-people';

const styles = StyleSheet.create({ arrow: { alignItems: 'center' } });

function ClaimSummary({ preview: { guestName, hostName, roundCount } }: { preview: GuestClaimPreview }): ReactNode {
  const { displayName, username } = useUser();
  return (
    <>
      <Text variant="display" role="heading" aria-level={2}>
        Are you {guestName}?
      </Text>
      <Column gap="sm">
        <Panel>
          <ListRow
            leading={<Avatar name={guestName} />}
            title={guestName}
            subtitle={`Guest · ${formatCount(roundCount, 'round')}`}
          />
        </Panel>
        <View style={styles.arrow}>
          <Icon glyph={ArrowDown} color="textMuted" />
        </View>
        <Panel>
          <ListRow
            leading={<Avatar name={displayName} color="sideA" />}
            title={displayName}
            subtitle={`@${username}`}
          />
        </Panel>
      </Column>
      <Text color="textMuted">
        The scores, results and rivalries move to your account, and the guest link stops working.
        {hostName !== null && ` You and ${hostName} become friends.`} This can’t be undone.
      </Text>
    </>
  );
}

export function ClaimScreen(): ReactNode {
  const param = { token: encodeURIComponent(useLocalSearchParams<{ token: string }>().token) };
  const { api, queryClient } = useAccount();
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['guestClaim', param],
    queryFn: () => readJson(api.guests.claims[':token'].$get({ param })),
  });
  const claimMutation = useMutation({
    mutationFn: () => readJson(api.guests.claims[':token'].$post({ param })),
    onSuccess: ({ roundIds }) => {
      void invalidatePeople(queryClient);
      router.replace('/');
      showToast(`${formatCount(roundIds.length, 'round')} added to your account`);
    },
  });
  return (
    <Screen
      title="Claim your rounds"
      onBack={goBack}
      footer={
        query.isSuccess && (
          <Button
            label={`Claim ${formatCount(query.data.roundCount, 'round')}`}
            isBusy={claimMutation.isPending}
            onPress={claimMutation.mutate}
          />
        )
      }
    >
      <QueryView query={query}>{(preview) => <ClaimSummary preview={preview} />}</QueryView>
      <Banner message={claimMutation.error && describeError(claimMutation.error)} />
    </Screen>
  );
}
