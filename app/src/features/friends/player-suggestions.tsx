import { formatHandicapIndex, normalizeSearchText, type PlayerCandidate } from '@golf/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { usePlayerCandidates } from './use-player-candidates';

const MAX_ROW_COUNT = 10;

interface PlayerSuggestionsProps {
  addedPeople: readonly Pick<PlayerCandidate, 'userId' | 'guestId'>[];
  onAdd(candidate: PlayerCandidate): void;
}

/** The friends and past guests who are not among `addedPeople`, friends first, each added with one tap. */
export function PlayerSuggestions({ addedPeople, onAdd }: PlayerSuggestionsProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const addedIds = new Set(addedPeople.map((person) => person.userId ?? person.guestId));
  const candidates = usePlayerCandidates().filter((candidate) => !addedIds.has(candidate.userId ?? candidate.guestId));
  if (candidates.length === 0) return null;

  const normalizedText = normalizeSearchText(searchText);
  const matchingCandidates = candidates
    .filter(({ name }) => normalizeSearchText(name).includes(normalizedText))
    .sort((left, right) => Number(left.userId === null) - Number(right.userId === null));
  const addCandidate = (candidate: PlayerCandidate): void => {
    setSearchText('');
    onAdd(candidate);
  };
  return (
    <Section title="Friends and past guests">
      {(candidates.length > MAX_ROW_COUNT || searchText !== '') && (
        <TextField label="Find by name" value={searchText} onChangeText={setSearchText} autoCorrect={false} />
      )}
      <Panel>
        {matchingCandidates.slice(0, MAX_ROW_COUNT).map((candidate) => (
          <ListRow
            key={candidate.userId ?? candidate.guestId}
            leading={<Avatar name={candidate.name} color={candidate.userId ? 'sideB' : 'level'} />}
            title={candidate.name}
            subtitle={`${candidate.userId ? 'Friend' : 'Past guest'} · Index ${formatHandicapIndex(candidate.handicapIndex)}`}
            trailing={<Icon glyph={Plus} color="sideBText" />}
            onPress={() => addCandidate(candidate)}
          />
        ))}
      </Panel>
      {matchingCandidates.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textMuted">
          And {matchingCandidates.length - MAX_ROW_COUNT} more. Type a name to find them.
        </Text>
      )}
      {matchingCandidates.length === 0 && <Text color="textMuted">Nobody by that name. Add them as a guest.</Text>}
    </Section>
  );
}
