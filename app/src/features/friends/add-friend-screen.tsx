import { MAX_PEOPLE_SEARCH_LENGTH } from '@golf/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { useAccount, useUser } from '../../account/context';
import { readJson } from '../../api/client';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { Panel } from '../../ui/layout';
import { LinkSheet } from '../../ui/link-sheet';
import { ListRow } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { PersonRow } from './person-row';
import { PEOPLE_KEY } from './use-people';

function SearchResults({ text }: { text: string }): ReactNode {
  const { api } = useAccount();
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [PEOPLE_KEY, 'search', text],
    queryFn: () => readJson(api.friends.search.$get({ query: { text } })),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryView query={query}>
      {(accounts) =>
        accounts.length === 0 ? (
          <Text color="textMuted">
            Nobody matches “{text}”. Send them your link, or add them to a round as a guest: they don’t need an account.
          </Text>
        ) : (
          <Panel>
            {accounts.map((account) => (
              <PersonRow key={account.id} person={account} />
            ))}
          </Panel>
        )
      }
    </QueryView>
  );
}

export function AddFriendScreen(): ReactNode {
  const user = useUser();
  const [typedText, setTypedText] = useState('');
  const [isLinkOpen, setIsLinkOpen] = useState(false);
  const searchText = useDebouncedValue(typedText.trim());
  return (
    <Screen title="Add a friend" onBack={goBack}>
      <TextField
        label="Name or username"
        value={typedText}
        onChangeText={setTypedText}
        maxLength={MAX_PEOPLE_SEARCH_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {searchText !== '' && <SearchResults text={searchText} />}
      <Section title="Let them add you">
        <Panel>
          <ListRow
            icon={QrCode}
            title="Your link and QR code"
            subtitle={`Or tell them to search for @${user.username}`}
            onPress={() => setIsLinkOpen(true)}
          />
        </Panel>
      </Section>
      {isLinkOpen && (
        <LinkSheet
          title={`@${user.username}`}
          description="Anyone who opens this link can send you a friend request."
          path={`/friend/${user.id}`}
          onClose={() => setIsLinkOpen(false)}
        />
      )}
    </Screen>
  );
}
