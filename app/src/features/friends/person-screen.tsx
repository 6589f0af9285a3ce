import type { Person } from '@golf/core';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { ClaimLinkButton } from '../guests/claim-link-button';
import { RivalryReport } from '../rivalries/rivalry-report';
import { AccountMenu } from './account-menu';
import { describePerson } from './describe-person';
import { RelationshipFooter } from './relationship-footer';
import { PEOPLE_KEY, usePeople } from './use-people';

function renderFooter(person: Person): ReactNode {
  if (person.type === 'guest') return person.isOwnGuest && <ClaimLinkButton guest={person} />;
  return person.relationship !== 'friend' && <RelationshipFooter account={person} />;
}

/** A friend, a guest or any other account, with the user's record against them. */
export function PersonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api, userId } = useAccount();
  const query = useQuery({
    queryKey: [PEOPLE_KEY, 'person', id],
    queryFn: () => readJson(api.friends[':id'].$get({ param: { id: encodeURIComponent(id) } })),
  });
  useRefetchOnFocus(query);
  const listedPerson = usePeople().data?.find((candidate) => candidate.id === id);
  const person = query.data ?? listedPerson;
  if (person?.id === userId) return <Redirect href="/profile" />;

  return (
    <Screen
      overline={person && describePerson(person)}
      title={person?.name ?? 'Player'}
      onBack={goBack}
      actions={person?.type === 'account' && <AccountMenu account={person} />}
      footer={person && renderFooter(person)}
    >
      <QueryView query={{ data: person, error: query.error, refetch: query.refetch }}>
        {(opponent) => <RivalryReport opponentId={opponent.id} opponentName={opponent.name} />}
      </QueryView>
    </Screen>
  );
}
