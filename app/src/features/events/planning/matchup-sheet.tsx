import {
  findPlanError,
  findPlayableFormat,
  formatHandicapIndex,
  FORMATS,
  getPlannedPerson,
  getSideSize,
  joinNames,
  listCurrentMembers,
  putMatchup,
  removeMatchup,
} from '@golf/core';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ChoiceGroup } from '../../../ui/choice-group';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Tag } from '../../../ui/tag';
import { TeamMark } from '../team-mark';
import type { PlanSheetProps } from './plan-sheet-props';

/** A `matchupId` that the plan does not have adds a match. Taps fill the first side and then the second. */
export function MatchupSheet({
  event,
  plan,
  matchupId,
  onSave,
  onClose,
}: PlanSheetProps & { matchupId: string }): ReactNode {
  const { createId } = useServices();
  const savedMatchup = plan.matchups.find(({ id }) => id === matchupId);
  const savedSides = savedMatchup?.sides ?? [[], []];
  const [sides, setSides] = useState(savedSides);
  const [activeSideIndex, setActiveSideIndex] = useState(0);
  const format = findPlayableFormat(plan.format, sides);
  const changedPlan = putMatchup(plan, { id: matchupId, format: plan.format, sides }, createId);
  const planError = findPlanError(event, changedPlan);
  const otherMatchIds = plan.matchups.flatMap((matchup) => (matchup.id === matchupId ? [] : matchup.sides.flat()));
  const members = listCurrentMembers(event)
    .filter(({ id }) => !plan.absentMemberIds.includes(id))
    .sort((left, right) => Number(otherMatchIds.includes(left.id)) - Number(otherMatchIds.includes(right.id)));

  const toggleMember = (memberId: string): void => {
    const currentSideIndex = sides.findIndex((side) => side.includes(memberId));
    if (currentSideIndex >= 0) {
      setSides(sides.map((side) => side.filter((id) => id !== memberId)));
      setActiveSideIndex(currentSideIndex);
      return;
    }
    const newSides = sides.map((side, index) => (index === activeSideIndex ? [...side, memberId] : side));
    setSides(newSides);
    if (newSides[activeSideIndex]?.length === getSideSize(plan)) setActiveSideIndex(1 - activeSideIndex);
  };
  const describeSide = (side: string[], index: number): string =>
    `Side ${index + 1}: ${joinNames(side.map((id) => getPlannedPerson(event, plan, id).name)) || 'nobody yet'}`;

  return (
    <Sheet
      title={savedMatchup ? 'Edit match' : 'New match'}
      isFlush
      hasUnsavedInput={JSON.stringify(sides) !== JSON.stringify(savedSides)}
      onClose={onClose}
      footer={
        <>
          <ChoiceGroup
            label="Adding players to"
            hint={format && format !== plan.format ? `These sides play ${FORMATS[format].name}.` : undefined}
            choices={sides.map((side, index) => ({ value: index, label: describeSide(side, index) }))}
            value={activeSideIndex}
            onChange={setActiveSideIndex}
          />
          <Banner message={planError} />
          <Row>
            {savedMatchup && (
              <Button
                label="Remove"
                accessibilityLabel="Remove match"
                variant="plainDanger"
                onPress={() => onSave(removeMatchup(plan, matchupId, createId), 'Match removed')}
              />
            )}
            <Button
              label="Save match"
              isFlexible
              isDisabled={format === null || planError !== null}
              onPress={() => onSave(changedPlan, 'Match saved')}
            />
          </Row>
        </>
      }
    >
      {members.map(({ id, teamId }) => {
        const { name, handicapIndex } = getPlannedPerson(event, plan, id);
        const teamName = event.teams.find((team) => team.id === teamId)?.name;
        const details = [
          formatHandicapIndex(handicapIndex),
          teamName,
          otherMatchIds.includes(id) && 'Already in a match',
        ];
        const sideIndex = sides.findIndex((side) => side.includes(id));
        return (
          <ListRow
            key={id}
            leading={<TeamMark event={event} memberId={id} />}
            title={name}
            subtitle={details.filter(Boolean).join(' · ')}
            trailing={sideIndex >= 0 && <Tag label={`Side ${sideIndex + 1}`} />}
            isMultiSelect
            isSelected={sideIndex >= 0}
            onPress={() => toggleMember(id)}
          />
        );
      })}
    </Sheet>
  );
}
