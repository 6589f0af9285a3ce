import { formatHandicapIndex, type EventMember, type MemberUpdate } from '@golf/core';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../../account/context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ChoiceGroup } from '../../../ui/choice-group';
import { FormField, useSchemaForm } from '../../../ui/form';
import { HandicapField } from '../../../ui/handicap-field';
import { RuleChoice } from '../../../ui/rule-choice';
import { ConfirmSheet, Sheet } from '../../../ui/sheet';
import { useAction } from '../../../ui/use-action';
import { playerFormSchema } from '../../setup/player-sheet';
import type { EventProps } from '../event-gate';
import { getEventQueryKey } from '../use-event';
import { useEventApi } from '../use-event-api';

interface MemberSheetProps extends EventProps {
  member: EventMember;
  onClose(): void;
}

function RemoveMemberSheet({ event, member, onClose }: MemberSheetProps): ReactNode {
  const { api, queryClient } = useAccount();
  const { runAction } = useAction();
  const removeMember = async (): Promise<void> => {
    onClose();
    await api.events[':id'].members[':itemId'].$delete({ param: { id: event.id, itemId: member.id } });
    await queryClient.invalidateQueries({ queryKey: getEventQueryKey(event.id) });
  };
  const linkNote = member.userId === null ? '' : ' The invitation link changes.';
  return (
    <ConfirmSheet
      title={`Remove ${member.name}?`}
      message={`Their points and expenses stay, and they come out of the rounds still to be played.${linkNote}`}
      confirmLabel="Remove"
      onConfirm={() => runAction(removeMember)}
      onClose={onClose}
    />
  );
}

/** Sends only what was edited here, so that another organizer's edits to the same member survive. */
export function MemberSheet({ event, member, onClose }: MemberSheetProps): ReactNode {
  const { userId } = useAccount();
  const eventApi = useEventApi(event.id);
  const [isRemoving, setIsRemoving] = useState(false);
  const [changes, setChanges] = useState<Pick<MemberUpdate, 'teamId' | 'teeName' | 'role'>>({});
  const [hasFixedHandicap, setHasFixedHandicap] = useState<boolean>();
  const { teamId, teeName, role } = { ...member, ...changes };
  const isHandicapEditable = hasFixedHandicap ?? member.hasFixedHandicap;
  const teeNames = [...new Set(event.rounds.flatMap((plan) => plan.tees.map((tee) => tee.name)))];

  const saveMember = async ({ name, handicapIndex }: z.output<typeof playerFormSchema>): Promise<void> => {
    const update: MemberUpdate = { id: member.id, ...changes };
    if (dirtyFields.name) update.name = name;
    if (dirtyFields.handicapIndex || hasFixedHandicap !== undefined)
      update.handicapIndex = isHandicapEditable ? handicapIndex : null;
    await eventApi.updateMembers([update]);
    onClose();
  };
  const form = useSchemaForm({
    schema: playerFormSchema,
    defaultValues: { name: member.name, handicapIndex: formatHandicapIndex(member.handicapIndex) },
    onSubmit: saveMember,
  });
  const { dirtyFields, isDirty } = form.formState;
  const selectHandicapSource = (isFixed: boolean): void => {
    form.resetField('handicapIndex');
    setHasFixedHandicap(isFixed);
  };
  if (isRemoving) return <RemoveMemberSheet event={event} member={member} onClose={onClose} />;

  return (
    <Sheet
      title={member.name}
      hasUnsavedInput={isDirty || hasFixedHandicap !== undefined || Object.keys(changes).length > 0}
      onClose={onClose}
      footer={
        <>
          <Banner message={form.formError} />
          <Button label="Save member" isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      {member.userId === null ? (
        <FormField control={form.control} name="name" label="Name" autoCapitalize="words" />
      ) : (
        <RuleChoice
          label="Plays off"
          value={isHandicapEditable}
          options={[
            [false, 'Profile index', 'Each round starts with the index in their profile.'],
            [true, 'A fixed index', 'Each round of this event starts with the index below.'],
          ]}
          onChange={selectHandicapSource}
        />
      )}
      {isHandicapEditable && <HandicapField control={form.control} name="handicapIndex" />}
      {event.teams.length > 0 && (
        <ChoiceGroup
          label="Team"
          choices={[...event.teams.map(({ id, name }) => ({ value: id, label: name })), { value: null, label: 'None' }]}
          value={teamId}
          onChange={(value) => setChanges({ ...changes, teamId: value })}
        />
      )}
      {teeNames.length > 1 && (
        <ChoiceGroup
          label="Tee"
          hint="Their own tee is used on every course that has one of that name."
          choices={[{ value: null, label: 'The round’s' }, ...teeNames.map((name) => ({ value: name, label: name }))]}
          value={teeName}
          onChange={(value) => setChanges({ ...changes, teeName: value })}
        />
      )}
      {member.userId !== null && role !== 'owner' && (
        <RuleChoice
          label="Role"
          value={role}
          options={[
            ['player', 'Player', 'Plays, keeps score and adds expenses.'],
            ['organizer', 'Organizer', 'Also plans rounds, approves requests and corrects any card.'],
          ]}
          onChange={(value) => setChanges({ ...changes, role: value })}
        />
      )}
      {member.role !== 'owner' && member.userId !== userId && (
        <Button label="Remove from event" variant="plainDanger" onPress={() => setIsRemoving(true)} />
      )}
    </Sheet>
  );
}
