import {
  eventTeamSchema,
  formatHandicapIndex,
  getItem,
  listCurrentMembers,
  TEAM_COLORS,
  type EventTeam,
  type TeamColor,
} from '@golf/core';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { FormField, useSchemaForm } from '../../../ui/form';
import { Panel } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toasts';
import { useAction } from '../../../ui/use-action';
import type { EventProps } from '../event-gate';
import { useEventApi } from '../use-event-api';
import { TeamColorPicker } from './team-color-picker';

const formSchema = eventTeamSchema.pick({ name: true });

interface TeamSheetProps extends EventProps {
  /** An id that no team has yet creates a team. */
  teamId: string;
  onClose(): void;
}

function suggestColor(teams: EventTeam[]): TeamColor {
  const unusedColor = TEAM_COLORS.find((color) => !teams.some((team) => team.color === color));
  return unusedColor ?? getItem(TEAM_COLORS, teams.length % TEAM_COLORS.length);
}

export function TeamSheet({ event, teamId, onClose }: TeamSheetProps): ReactNode {
  const eventApi = useEventApi(event.id);
  const { runAction } = useAction();
  const [pickedColor, setPickedColor] = useState<TeamColor>();
  const [isPickedByMemberId, setIsPickedByMemberId] = useState<Record<string, boolean>>({});
  const team = event.teams.find(({ id }) => id === teamId);
  const members = listCurrentMembers(event);
  const color = pickedColor ?? team?.color ?? suggestColor(event.teams);

  const saveTeam = async ({ name }: { name: string }): Promise<void> => {
    await eventApi.saveTeam({ id: teamId, color, name: team && !form.formState.isDirty ? team.name : name });
    const updates = members
      .filter((member) => isPickedByMemberId[member.id] === (member.teamId !== teamId))
      .map(({ id }) => ({ id, teamId: isPickedByMemberId[id] ? teamId : null }));
    if (updates.length > 0) await eventApi.updateMembers(updates);
    onClose();
  };
  const form = useSchemaForm({ schema: formSchema, defaultValues: { name: team?.name ?? '' }, onSubmit: saveTeam });

  const removeTeam = async (removedTeam: EventTeam): Promise<void> => {
    onClose();
    await eventApi.removeTeam(teamId);
    const updates = members.filter((member) => member.teamId === teamId).map(({ id }) => ({ id, teamId }));
    const restoreTeam = (): Promise<unknown> =>
      eventApi.saveTeam(removedTeam).then(() => eventApi.updateMembers(updates));
    showToast('Team removed', () => runAction(restoreTeam));
  };
  return (
    <Sheet
      title={team?.name ?? 'New team'}
      hasUnsavedInput={
        form.formState.isDirty || pickedColor !== undefined || Object.keys(isPickedByMemberId).length > 0
      }
      onClose={onClose}
      footer={
        <>
          <Banner message={form.formError} />
          <Button label="Save team" isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <FormField control={form.control} name="name" label="Team name" autoCapitalize="words" />
      <TeamColorPicker value={color} onChange={setPickedColor} />
      <Section title="Players">
        <Panel>
          {members.map((member) => {
            const isPicked = isPickedByMemberId[member.id] ?? member.teamId === teamId;
            return (
              <ListRow
                key={member.id}
                title={member.name}
                subtitle={event.teams.find(({ id }) => id === member.teamId && id !== teamId)?.name}
                trailing={<Text variant="figure">{formatHandicapIndex(member.handicapIndex)}</Text>}
                isMultiSelect
                isSelected={isPicked}
                onPress={() => setIsPickedByMemberId({ ...isPickedByMemberId, [member.id]: !isPicked })}
              />
            );
          })}
        </Panel>
      </Section>
      {team && <Button label="Remove team" variant="plainDanger" onPress={() => runAction(() => removeTeam(team))} />}
    </Sheet>
  );
}
