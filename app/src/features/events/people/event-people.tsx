import { formatCount, listCurrentMembers, type EventMember } from '@golf/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/context';
import { Button } from '../../../ui/button';
import { Column, Panel } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useIsOrganizer, type EventProps } from '../event-gate';
import { BalanceTeamsButton } from './balance-teams-button';
import { MemberRow } from './member-row';
import { MemberSheet } from './member-sheet';
import { TeamHeader } from './team-header';
import { TeamSheet } from './team-sheet';

export function EventPeople({ event }: EventProps): ReactNode {
  const { createId } = useServices();
  const canOrganize = useIsOrganizer(event);
  const [editedMemberId, setEditedMemberId] = useState<string | null>(null);
  const [editedTeamId, setEditedTeamId] = useState<string | null>(null);
  const members = listCurrentMembers(event);
  const editedMember = members.find(({ id }) => id === editedMemberId);
  const unassignedMembers = members.filter((member) => member.teamId === null);
  const formerMembers = event.members.filter((member) => member.hasLeft && member.mergedIntoId === null);

  const renderMember = (member: EventMember): ReactNode => (
    <MemberRow
      key={member.id}
      member={member}
      onPress={canOrganize && !member.hasLeft ? () => setEditedMemberId(member.id) : undefined}
    />
  );
  const teamButtons = canOrganize && event.scoringMode === 'teamMatch' && members.length > 1 && (
    <Column gap="sm">
      <BalanceTeamsButton event={event} />
      <Button label="Add a team" variant="secondary" icon={Plus} onPress={() => setEditedTeamId(createId())} />
    </Column>
  );
  return (
    <>
      {unassignedMembers.length > 0 && teamButtons}
      {unassignedMembers.length > 0 && (
        <Section title={event.teams.length > 0 ? 'Not on a team' : formatCount(members.length, 'member')}>
          <Panel>{unassignedMembers.map(renderMember)}</Panel>
          {members.length === 1 && (
            <Text color="textMuted">
              Just you so far. Add friends, paste a list of names or share the invitation link.
            </Text>
          )}
        </Section>
      )}
      {event.teams.map((team) => {
        const teamMembers = members.filter((member) => member.teamId === team.id);
        return (
          <Panel key={team.id}>
            <TeamHeader
              team={team}
              members={teamMembers}
              onEdit={canOrganize ? () => setEditedTeamId(team.id) : undefined}
            />
            {teamMembers.map(renderMember)}
          </Panel>
        );
      })}
      {unassignedMembers.length === 0 && teamButtons}
      {formerMembers.length > 0 && (
        <Section title="Former members">
          <Panel>{formerMembers.map(renderMember)}</Panel>
        </Section>
      )}
      {editedMember && <MemberSheet event={event} member={editedMember} onClose={() => setEditedMemberId(null)} />}
      {editedTeamId !== null && <TeamSheet event={event} teamId={editedTeamId} onClose={() => setEditedTeamId(null)} />}
    </>
  );
}
