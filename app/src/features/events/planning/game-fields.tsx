import {
  FORMATS,
  hasVariableSideSize,
  listEventFormats,
  type Format,
  type PlanDetails,
  type ScoringMode,
} from '@golf/core';
import type { ReactNode } from 'react';
import { ChoiceGroup } from '../../../ui/choice-group';
import { Disclosure } from '../../../ui/disclosure';
import { Panel } from '../../../ui/layout';
import { NumberStepper } from '../../../ui/number-stepper';
import { RuleChoice } from '../../../ui/rule-choice';
import { Section } from '../../../ui/section';
import { HANDICAP_MODE_NAMES, HandicapModeChoice } from '../../setup/handicap-mode-choice';

const ALLOWANCE_STEP_PCT = 5;
const NASSAU_OPTION_FORMATS: Format[] = ['singles', 'bestBall', 'alternateShot', 'scramble', 'shamble'];

export interface DetailsFieldProps {
  details: PlanDetails;
  onChange(changes: Partial<PlanDetails>): void;
}

function AllowanceFields({ details: { format, allowancePct }, onChange }: DetailsFieldProps): ReactNode {
  return (
    <>
      <RuleChoice
        label="Allowance"
        value={allowancePct !== null}
        options={[
          [false, 'Standard', 'The usual allowance for this game.'],
          [true, 'Custom', 'The same share of every course handicap.'],
        ]}
        onChange={(isCustom) => onChange({ allowancePct: isCustom ? FORMATS[format].allowancePct : null })}
      />
      {allowancePct !== null && (
        <NumberStepper
          label="Share that counts"
          value={Math.round(allowancePct / ALLOWANCE_STEP_PCT)}
          valueText={`${allowancePct}%`}
          min={0}
          max={100 / ALLOWANCE_STEP_PCT}
          onChange={(stepCount) => onChange({ allowancePct: stepCount * ALLOWANCE_STEP_PCT })}
        />
      )}
    </>
  );
}

export function GameFields({
  scoringMode,
  details,
  onChange,
}: DetailsFieldProps & { scoringMode: ScoringMode }): ReactNode {
  const { format, isNassau, allowancePct } = details;
  const handicapMode = details.handicapMode ?? FORMATS[format].handicapMode;
  const ruleNames = [
    HANDICAP_MODE_NAMES[handicapMode],
    allowancePct !== null && `${allowancePct}%`,
    isNassau && 'Nassau',
  ];
  const selectFormat = (value: Format): void =>
    onChange({ format: value, isNassau: false, handicapMode: null, allowancePct: null });
  return (
    <Section title="Game">
      <Panel isPadded>
        <ChoiceGroup
          label="Game"
          isLabelHidden
          hint={FORMATS[format].summary}
          choices={listEventFormats(scoringMode).map((value) => ({ value, label: FORMATS[value].name }))}
          value={format}
          onChange={selectFormat}
        />
        {hasVariableSideSize(format) && (
          <NumberStepper
            label="Players a side"
            value={details.sideSize}
            min={2}
            max={4}
            onChange={(sideSize) => onChange({ sideSize })}
          />
        )}
        <Disclosure title="House rules" summary={ruleNames.filter(Boolean).join(' · ')}>
          {NASSAU_OPTION_FORMATS.includes(format) && (
            <RuleChoice
              label="Play each match as"
              value={isNassau}
              options={[
                [false, 'One match', 'One result for the whole round.'],
                [true, 'A Nassau', 'Three bets: front, back and overall.'],
              ]}
              onChange={(value) => onChange({ isNassau: value })}
            />
          )}
          <HandicapModeChoice value={handicapMode} onChange={(value) => onChange({ handicapMode: value })} />
          {handicapMode !== 'gross' && <AllowanceFields details={details} onChange={onChange} />}
        </Disclosure>
      </Panel>
    </Section>
  );
}
