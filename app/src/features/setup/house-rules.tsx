import { describeHouseRules, isNassau, isRankedMatch, type Match, type MatchPlayMatch } from '@golf/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Disclosure } from '../../ui/disclosure';
import { Column, Row } from '../../ui/layout';
import { RuleChoice } from '../../ui/rule-choice';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import type { MatchDraft, ParsedMatchDraft } from './match-draft';

const NASSAU_OPTION_FORMATS = ['alternateShot', 'scramble', 'shamble'];
const SCRAMBLE_SHARE_LABELS = ['Low %', '2nd %', '3rd %', '4th %'];

interface RulesProps<EditedMatch extends Match> {
  match: EditedMatch;
  onChange(match: Match): void;
}

interface HouseRulesProps {
  parsedDraft: ParsedMatchDraft;
  onChange(changes: Partial<MatchDraft>): void;
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });

function NassauRules({ match, onChange }: RulesProps<MatchPlayMatch>): ReactNode {
  return (
    <>
      {NASSAU_OPTION_FORMATS.includes(match.format) && !isRankedMatch(match) && (
        <RuleChoice
          label="Play it as"
          value={match.nassau}
          options={[
            [false, 'One match', 'One bet on the whole round.'],
            [true, 'A Nassau', 'Three bets: front, back and overall.'],
          ]}
          onChange={(nassau) => onChange({ ...match, nassau })}
        />
      )}
      {isNassau(match) && (
        <>
          <RuleChoice
            label="Presses"
            value={match.pressRule}
            options={[
              ['manual', 'When asked', 'The side that is behind taps Press to open a new bet.'],
              ['auto2down', 'Automatic', 'A new bet opens whenever a side goes 2 down in the newest one.'],
            ]}
            onChange={(pressRule) => onChange({ ...match, pressRule })}
          />
          <RuleChoice
            label="What can be pressed"
            value={match.canPressOverall}
            options={[
              [true, 'Every bet', 'The front, the back and the overall.'],
              [false, 'Not the overall', 'Only the front and the back.'],
            ]}
            onChange={(canPressOverall) => onChange({ ...match, canPressOverall })}
          />
        </>
      )}
    </>
  );
}

function FormatRules({ match, onChange }: RulesProps<Match>): ReactNode {
  if ('pressRule' in match) return <NassauRules match={match} onChange={onChange} />;
  if (match.format === 'vegas') {
    return (
      <RuleChoice
        label="What flips a number"
        value={match.flip}
        options={[
          ['tenPlus', '10 or more', 'A net 10 or more puts the opponents’ higher score first: 45 becomes 54.'],
          ['birdie', 'A birdie', 'A gross birdie or better puts the opponents’ higher score first: 45 becomes 54.'],
          ['none', 'Nothing', 'No score flips the opponents’ number.'],
        ]}
        onChange={(flip) => onChange({ ...match, flip })}
      />
    );
  }
  if (match.format !== 'wolf') return null;
  return (
    <RuleChoice
      label="Wolf on the holes left over"
      value={match.isLastPlaceWolf}
      options={[
        [false, 'Keep rotating', 'The wolf follows the tee order to the end.'],
        [true, 'Last place', 'Once everyone has had equal turns, whoever is last is the wolf.'],
      ]}
      onChange={(isLastPlaceWolf) => onChange({ ...match, isLastPlaceWolf })}
    />
  );
}

function AllowanceFields({ parsedDraft: { allowanceFields }, onChange }: HouseRulesProps): ReactNode {
  const hasShares = allowanceFields.length > 1;
  const changeText = (changedIndex: number, text: string): void =>
    onChange({ allowanceTexts: allowanceFields.map(({ value }, index) => (index === changedIndex ? text : value)) });
  return (
    <Column gap="xs">
      <Row style={styles.fields}>
        {allowanceFields.map((field, index) => (
          <Column key={index} isFlexible>
            <TextField
              {...field}
              label={(hasShares && SCRAMBLE_SHARE_LABELS[index]) || 'Allowance %'}
              inputMode="numeric"
              selectTextOnFocus
              onChangeText={(text) => changeText(index, text)}
            />
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        How much of each course handicap counts{hasShares && ` in a team of ${allowanceFields.length}, lowest first`}.
      </Text>
    </Column>
  );
}

export function HouseRules({ parsedDraft, onChange }: HouseRulesProps): ReactNode {
  const { match, stakeField } = parsedDraft;
  const changeMatch = (changedMatch: Match): void => onChange({ match: changedMatch });
  return (
    <Disclosure title="House rules" summary={describeHouseRules(match)}>
      <FormatRules match={match} onChange={changeMatch} />
      <TextField
        {...stakeField}
        label="Stake in points"
        hint="What each bet, skin or point is worth."
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={(stakeText) => onChange({ stakeText })}
      />
      {match.handicapMode !== 'gross' && (
        <>
          <AllowanceFields parsedDraft={parsedDraft} onChange={onChange} />
          <RuleChoice
            label="Round handicaps"
            value={match.rounding}
            options={[
              [
                'standard',
                'At each step',
                'The course handicap is rounded, then the allowance is applied and rounded.',
              ],
              [
                'whs2024',
                'Once, at the end',
                'The allowance applies to the unrounded course handicap, as in WHS 2024.',
              ],
            ]}
            onChange={(rounding) => changeMatch({ ...match, rounding })}
          />
        </>
      )}
      <RuleChoice
        label="This match is"
        value={match.isSide}
        options={[
          [false, 'A main match', 'In an event’s round, it counts towards the standings.'],
          [true, 'A side match', 'It never counts towards an event.'],
        ]}
        onChange={(isSide) => changeMatch({ ...match, isSide })}
      />
    </Disclosure>
  );
}
