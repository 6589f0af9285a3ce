import { ApiError, formatCount, listCurrentMembers, rosterTextSchema, type PlayerCandidate } from '@golf/core';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useServices } from '../../../services/context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { EditorScreen } from '../../../ui/editor-screen';
import { FormField, useSchemaForm } from '../../../ui/form';
import { Panel } from '../../../ui/layout';
import { LinkSheet } from '../../../ui/link-sheet';
import { ListRow } from '../../../ui/list-row';
import { goBack } from '../../../ui/navigation';
import { Section } from '../../../ui/section';
import { useAction } from '../../../ui/use-action';
import { PlayerSuggestions } from '../../friends/player-suggestions';
import { EventGate, type EventProps } from '../event-gate';
import { useEventApi } from '../use-event-api';

const formSchema = z.object({ roster: rosterTextSchema });

/** A repeated name could be one person or two, so the organizer has to say which. */
function requireDistinctNames(memberNames: string[], addedNames: string[]): void {
  const knownNames = new Set(memberNames.map((name) => name.toLowerCase()));
  for (const name of addedNames) {
    if (knownNames.has(name.toLowerCase()))
      throw new ApiError(
        'invalid',
        `${name} is already in. Delete that line, or add an initial if it’s someone else.`,
        'roster',
      );
    knownNames.add(name.toLowerCase());
  }
}

function AddPeopleView({ event }: EventProps): ReactNode {
  const { createId } = useServices();
  const eventApi = useEventApi(event.id);
  const { runAction } = useAction();
  const [isSharingLink, setIsSharingLink] = useState(false);
  // A typed name keeps its guest id after a failed request, so that a retry never doubles a member.
  const [guestIdsByName] = useState(() => new Map<string, string>());
  const members = listCurrentMembers(event);

  const getGuestId = (name: string): string => {
    const guestId = guestIdsByName.get(name) ?? createId();
    guestIdsByName.set(name, guestId);
    return guestId;
  };
  const addPeople = (people: PlayerCandidate[]): Promise<unknown> =>
    eventApi.addMembers(people.map((person) => ({ ...person, id: createId() })));
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { roster: '' },
    onSubmit: async ({ roster }) => {
      requireDistinctNames(
        members.map(({ name }) => name),
        roster.map(({ name }) => name),
      );
      await addPeople(roster.map((entry) => ({ ...entry, userId: null, guestId: getGuestId(entry.name) })));
      goBack();
    },
  });
  const hasTypedNames = form.formState.isDirty;
  return (
    <EditorScreen
      overline={`${formatCount(members.length, 'member')} so far`}
      title="Add people"
      hasUnsavedInput={hasTypedNames}
      footer={
        <>
          <Banner message={form.formError} />
          <Button
            label={hasTypedNames ? 'Add these people' : 'Done'}
            isBusy={form.isSubmitting}
            onPress={hasTypedNames ? form.submitForm : goBack}
          />
        </>
      }
    >
      <Panel>
        <ListRow
          icon={Link}
          title="Share the invitation link"
          subtitle="Post it in the group chat. Joining is free."
          onPress={() => setIsSharingLink(true)}
        />
      </Panel>
      <Section title="Without an account">
        <Panel isPadded>
          <FormField
            control={form.control}
            name="roster"
            label="Names and handicaps"
            placeholder={'Sam Reed 12.4\nKit Lowe +1.5'}
            hint="One person a line. You can paste two columns from a spreadsheet."
            multiline
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Panel>
      </Section>
      <PlayerSuggestions addedPeople={members} onAdd={(candidate) => runAction(() => addPeople([candidate]))} />
      {isSharingLink && (
        <LinkSheet
          title="Invite people"
          description="Anyone with this link can join, or take over a name that you’ve already added."
          path={event.invitationToken && `/event/join/${event.invitationToken}`}
          onClose={() => setIsSharingLink(false)}
        />
      )}
    </EditorScreen>
  );
}

export function AddPeopleScreen(): ReactNode {
  return <EventGate>{(event) => <AddPeopleView event={event} />}</EventGate>;
}
