import { createPlayingOrder, getItem } from '@golf/core';
import type { ReactNode } from 'react';
import { ChoiceGroup } from '../../ui/choice-group';
import { Disclosure } from '../../ui/disclosure';
import { Panel } from '../../ui/layout';
import { Section } from '../../ui/section';
import { HoleGrid } from '../rounds/hole-grid';

const HOLE_SET_CHOICES = [
  { label: '18 holes', value: createPlayingOrder(18, 1) },
  { label: 'Front 9', value: createPlayingOrder(9, 1) },
  { label: 'Back 9', value: createPlayingOrder(9, 10) },
];

interface HolesPickerProps {
  /** In playing order. */
  holes: number[];
  isNineHoleCourse: boolean;
  onChange(holes: number[]): void;
}

export function HolesPicker({ holes, isNineHoleCourse, onChange }: HolesPickerProps): ReactNode {
  const startHole = getItem(holes, 0);
  const holeSet = HOLE_SET_CHOICES.find(
    ({ value }) => value.length === holes.length && value.includes(startHole),
  )?.value;
  return (
    <Section title="Holes">
      <Panel isPadded>
        {!isNineHoleCourse && (
          <ChoiceGroup
            label="Holes"
            isLabelHidden
            choices={HOLE_SET_CHOICES}
            value={holeSet}
            onChange={(value) => onChange(value === holeSet ? holes : value)}
          />
        )}
        <Disclosure title={`Start on hole ${startHole}`}>
          <HoleGrid
            label="Starting hole"
            holes={holeSet ?? holes}
            selectedHole={startHole}
            onSelect={(hole) => onChange(createPlayingOrder(holes.length === 9 ? 9 : 18, hole))}
          />
        </Disclosure>
      </Panel>
    </Section>
  );
}
