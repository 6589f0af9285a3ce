import {
  findGroupIndex,
  findSubstitute,
  getEventMember,
  getPlannedPerson,
  joinNames,
  listCurrentMembers,
  listPlayingMemberIds,
  markMemberAbsent,
  moveToGroup,
  setSubstitute,
  swapPlanMembers,
  type PlayerCandidate,
} from '@golf/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/context';
import { Button } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { PlayerSuggestions } from '../../friends/player-suggestions';
import { PlayerSheet } from '../../setup/player-sheet';
import type { PlanSheetProps } from './plan-sheet-props';
import { PlannedPlayerRow } from './planned-player-row';

type PlayerSheetProps = PlanSheetProps & { memberId: string };

/** In a team event only teammates can swap, so that every match stays one team against another. */
function SwapSheet({ event, plan, memberId, onSave, onClose }: PlayerSheetProps): ReactNode {
  const { teamId } = getEventMember(event, memberId);
  const candidates = listCurrentMembers(event)
    .filter(({ id }) => id !== memberId && !plan.absentMemberIds.includes(id))
    .filter((member) => event.scoringMode !== 'teamMatch' || member.teamId === teamId);
  return (
    <Sheet title={`Swap ${getPlannedPerson(event, plan, memberId).name} with`} isFlush onClose={onClose}>
      {candidates.length === 0 && <ListRow title="Nobody to swap with" subtitle="Add another teammate under People." />}
      {candidates.map(({ id }) => {
        const groupIndex = findGroupIndex(plan, id);
        return (
          <PlannedPlayerRow
            key={id}
            event={event}
            plan={plan}
            memberId={id}
            note={groupIndex < 0 ? 'Bye' : `Group ${groupIndex + 1}`}
            onSelect={() => onSave(swapPlanMembers(plan, memberId, id), 'Players swapped')}
          />
        );
      })}
    </Sheet>
  );
}

function GroupSheet({ event, plan, memberId, onSave, onClose }: PlayerSheetProps): ReactNode {
  const { createId } = useServices();
  const movePlayer = (groupIndex: number): void =>
    onSave(moveToGroup(plan, [memberId], groupIndex, createId), 'Player moved');
  return (
    <Sheet title={`Move ${getPlannedPerson(event, plan, memberId).name} to`} isFlush onClose={onClose}>
      {plan.groups.map(
        ({ memberIds }, groupIndex) =>
          !memberIds.includes(memberId) && (
            <ListRow
              key={groupIndex}
              title={`Group ${groupIndex + 1}`}
              subtitle={joinNames(memberIds.map((id) => getPlannedPerson(event, plan, id).name))}
              onPress={() => movePlayer(groupIndex)}
            />
          ),
      )}
      <ListRow title="A new group" onPress={() => movePlayer(plan.groups.length)} />
    </Sheet>
  );
}

function SubstituteSheet({ event, plan, memberId, onSave, onClose }: PlayerSheetProps): ReactNode {
  const { createId } = useServices();
  const [isTypingName, setIsTypingName] = useState(false);
  const member = getEventMember(event, memberId);
  const playingPeople = listPlayingMemberIds(plan).map((id) => getPlannedPerson(event, plan, id));
  const saveSubstitute = (person: PlayerCandidate): void =>
    onSave(setSubstitute(plan, memberId, person), `${person.name} plays for ${member.name}`);
  if (isTypingName) {
    return (
      <PlayerSheet
        onSave={async (values) => saveSubstitute({ ...values, userId: null, guestId: createId() })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={`Who plays for ${member.name}?`} onClose={onClose}>
      <Text color="textMuted">A substitute plays off their own handicap, and {member.name} gets the points.</Text>
      <Button label="Add a guest" variant="secondary" icon={UserPlus} onPress={() => setIsTypingName(true)} />
      <PlayerSuggestions addedPeople={[member, ...playingPeople, ...plan.substitutes]} onAdd={saveSubstitute} />
    </Sheet>
  );
}

export function PlannedPlayerSheet(props: PlayerSheetProps): ReactNode {
  const { event, plan, memberId, onSave, onClose } = props;
  const { createId } = useServices();
  const [step, setStep] = useState<'menu' | 'swap' | 'group' | 'substitute'>('menu');
  if (step === 'swap') return <SwapSheet {...props} />;
  if (step === 'group') return <GroupSheet {...props} />;
  if (step === 'substitute') return <SubstituteSheet {...props} />;

  const { name } = getEventMember(event, memberId);
  const isAbsent = plan.absentMemberIds.includes(memberId);
  return (
    <Sheet title={getPlannedPerson(event, plan, memberId).name} isFlush onClose={onClose}>
      {(isAbsent || findSubstitute(plan, memberId)) && (
        <ListRow
          icon={Undo2}
          title={`${name} can play after all`}
          onPress={() => onSave(setSubstitute(plan, memberId, null), `${name} can play`)}
        />
      )}
      {!isAbsent && plan.groups.length > 0 && (
        <ListRow icon={ArrowLeftRight} title="Swap with another player" onPress={() => setStep('swap')} />
      )}
      {!isAbsent && <ListRow icon={Users} title="Move to a group" onPress={() => setStep('group')} />}
      <ListRow icon={UserPlus} title="Name a substitute" onPress={() => setStep('substitute')} />
      {!isAbsent && (
        <ListRow
          icon={UserX}
          title="Can’t play this round"
          onPress={() => onSave(markMemberAbsent(plan, memberId, createId), `${name} is out of this round`)}
        />
      )}
    </Sheet>
  );
}
