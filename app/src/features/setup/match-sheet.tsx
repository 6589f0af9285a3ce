import {
  allowanceSchema,
  createDecimalTextSchema,
  getAllowances,
  getItem,
  type HandicapMode,
  type Match,
} from '@golf/core';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceGroup, type Choice } from '../../ui/choice-group';
import { Disclosure } from '../../ui/disclosure';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { showError } from '../../ui/toasts';
import type { OpenRound } from '../rounds/round-gate';

const HANDICAP_MODE_CHOICES: Choice<HandicapMode>[] = [
  { value: 'netOffLow', label: 'Off the low' },
  { value: 'netFull', label: 'Full' },
  { value: 'gross', label: 'Gross' },
];

const allowanceFormSchema = z.object({
  allowancePct: createDecimalTextSchema('Enter a percentage, like 90.').pipe(allowanceSchema),
});

interface MatchSheetProps extends Pick<OpenRound, 'syncedRound' | 'round'> {
  initialMatch: Match;
  onClose(): void;
}

export function MatchSheet({ syncedRound, round, initialMatch, onClose }: MatchSheetProps): ReactNode {
  const [match, setMatch] = useState(initialMatch);
  const form = useSchemaForm({
    schema: allowanceFormSchema,
    defaultValues: { allowancePct: String(getItem(getAllowances(match, 1), 0)) },
    onSubmit: ({ allowancePct }) =>
      syncedRound.submitOps({ type: 'putMatch', match: { ...match, allowancePct } }).then(onClose),
  });
  const playerChoices = round.players.map((player) => ({ value: player.id, label: player.name }));
  return (
    <Sheet
      title="Singles"
      hasUnsavedInput
      onClose={onClose}
      footer={<Button label="Save match" onPress={form.submitForm} />}
    >
      {'sides' in match &&
        match.sides.map((side, sideIndex) => (
          <ChoiceGroup
            key={sideIndex}
            label={sideIndex === 0 ? 'Red side' : 'Blue side'}
            choices={playerChoices}
            value={side[0]}
            onChange={(playerId) =>
              setMatch({ ...match, sides: match.sides.map((other) => (other === side ? [playerId] : other)) })
            }
          />
        ))}
      <ChoiceGroup
        label="Handicaps"
        choices={HANDICAP_MODE_CHOICES}
        value={match.handicapMode}
        onChange={(handicapMode) => setMatch({ ...match, handicapMode })}
      />
      <Disclosure title="Options">
        <FormField control={form.control} name="allowancePct" label="Allowance %" inputMode="numeric" />
      </Disclosure>
      <Banner message={form.formError} />
      {round.matches.some(({ id }) => id === match.id) && (
        <Button
          label="Remove match"
          variant="plain"
          onPress={() => syncedRound.submitOps({ type: 'removeMatch', matchId: match.id }).then(onClose, showError)}
        />
      )}
    </Sheet>
  );
}
