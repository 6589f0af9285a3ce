import { formatHandicapIndex, toUserCandidate, type PlayerCandidate } from '@golf/core';
import type { ReactNode } from 'react';
import { useUser } from '../../account/context';
import { useServices } from '../../services/context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { HandicapField } from '../../ui/handicap-field';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { PlayerSuggestions } from '../friends/player-suggestions';
import { playerFormSchema } from '../setup/player-sheet';

interface PersonSheetProps {
  title: string;
  defaultGuestName: string;
  /** People who have another row. */
  assignedPeople: PlayerCandidate[];
  onSelect(person: PlayerCandidate): void;
  onClose(): void;
}

/** Picks the user, a friend, a past guest or a new guest. */
export function PersonSheet({
  title,
  defaultGuestName,
  assignedPeople,
  onSelect,
  onClose,
}: PersonSheetProps): ReactNode {
  const { createId } = useServices();
  const ownCandidate = toUserCandidate(useUser());
  const form = useSchemaForm({
    schema: playerFormSchema,
    defaultValues: { name: defaultGuestName, handicapIndex: '' },
    onSubmit: (guest) => onSelect({ ...guest, userId: null, guestId: createId() }),
  });
  return (
    <Sheet title={title} hasUnsavedInput={form.formState.isDirty} onClose={onClose}>
      {!assignedPeople.some((person) => person.userId === ownCandidate.userId) && (
        <ListRow
          leading={<Avatar name={ownCandidate.name} color="sideA" />}
          title="That’s me"
          subtitle={`${ownCandidate.name} · Index ${formatHandicapIndex(ownCandidate.handicapIndex)}`}
          onPress={() => onSelect(ownCandidate)}
        />
      )}
      <PlayerSuggestions addedPeople={assignedPeople} onAdd={onSelect} />
      <Section title="A new guest">
        <FormField control={form.control} name="name" label="Name" autoCapitalize="words" />
        <HandicapField control={form.control} name="handicapIndex" onSubmitEditing={form.submitForm} />
        <Button label="Add guest" variant="secondary" onPress={form.submitForm} />
      </Section>
    </Sheet>
  );
}
