import {
  getMatchPlayerIds,
  getPlayer,
  moveToSide,
  sideSchema,
  splitEvenly,
  type IndividualMatch,
  type Match,
  type MatchPlayMatch,
  type Player,
  type VegasMatch,
  type WolfMatch,
} from '@golf/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { NumberStepper } from '../../ui/number-stepper';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING, useColors, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getSideFill, SIDE_NAMES } from '../rounds/side-colors';

interface LineupEditorProps<EditedMatch extends Match> {
  players: Player[];
  match: EditedMatch;
  onChange(match: Match): void;
}

interface LineupToggleProps {
  playerName: string;
  text: string;
  fill: ColorName;
  isChecked: boolean;
  onPress(): void;
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    minWidth: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));

function LineupToggle({ playerName, text, fill, isChecked, onPress }: LineupToggleProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={`${playerName}: ${text}`}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.toggle, isChecked && { backgroundColor: colors[fill] }]}
    >
      {isChecked && <Icon glyph={Check} color="onSide" size={16} />}
      <Text variant="figure" color={isChecked ? 'onSide' : 'textMuted'}>
        {text}
      </Text>
    </Touchable>
  );
}

function LineupRow({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      <Column isFlexible>
        <Text variant="bodyStrong">{name}</Text>
      </Column>
      {children}
    </Row>
  );
}

function SidesEditor({ players, match, onChange }: LineupEditorProps<MatchPlayMatch | VegasMatch>): ReactNode {
  const { format, sides } = match;
  const maxSideCount = Math.max(sides.length, Math.floor(players.length / 2));
  const movePlayer = (playerId: string, sideIndex: number | null): void =>
    onChange({ ...match, sides: moveToSide(format, sides, playerId, sideIndex) });
  return (
    <>
      {(match.format === 'scramble' || match.format === 'shamble') && maxSideCount > 2 && (
        <NumberStepper
          label="Number of teams"
          value={sides.length}
          min={2}
          max={maxSideCount}
          onChange={(count) =>
            onChange({ ...match, sides: splitEvenly(getMatchPlayerIds(match), count), nassau: false })
          }
        />
      )}
      {players.map(({ id, name }) => {
        const playerSideIndex = sides.findIndex((side) => side.includes(id));
        return sides.length > 2 ? (
          <NumberStepper
            key={id}
            label={name}
            value={playerSideIndex}
            valueText={playerSideIndex < 0 ? 'Out' : `Team ${playerSideIndex + 1}`}
            min={-1}
            max={sides.length - 1}
            onChange={(sideIndex) => movePlayer(id, sideIndex < 0 ? null : sideIndex)}
          />
        ) : (
          <LineupRow key={id} name={name}>
            {sideSchema.options.map((side, sideIndex) => (
              <LineupToggle
                key={side}
                playerName={name}
                text={SIDE_NAMES[side]}
                fill={getSideFill(side)}
                isChecked={sideIndex === playerSideIndex}
                onPress={() => movePlayer(id, sideIndex === playerSideIndex ? null : sideIndex)}
              />
            ))}
          </LineupRow>
        );
      })}
    </>
  );
}

function FieldEditor({ players, match, onChange }: LineupEditorProps<WolfMatch | IndividualMatch>): ReactNode {
  const { playerIds } = match;
  const hasTeeOrder = match.format === 'wolf';
  const rowIds = new Set([...(hasTeeOrder ? playerIds : []), ...players.map(({ id }) => id)]);
  return [...rowIds].map((playerId) => {
    const { name } = getPlayer({ players }, playerId);
    const index = playerIds.indexOf(playerId);
    const otherIds = playerIds.filter((id) => id !== playerId);
    const moveEarlier = (): void =>
      onChange({ ...match, playerIds: [...otherIds.slice(0, index - 1), playerId, ...otherIds.slice(index - 1)] });
    return (
      <LineupRow key={playerId} name={hasTeeOrder && index >= 0 ? `${index + 1}. ${name}` : name}>
        {hasTeeOrder && index > 0 && (
          <IconButton icon={ArrowUp} label={`${name}: tee off earlier`} onPress={moveEarlier} />
        )}
        <LineupToggle
          playerName={name}
          text="In"
          fill="level"
          isChecked={index >= 0}
          onPress={() => onChange({ ...match, playerIds: index >= 0 ? otherIds : [...otherIds, playerId] })}
        />
      </LineupRow>
    );
  });
}

export function LineupEditor({ match, ...props }: LineupEditorProps<Match>): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {match.format === 'wolf' ? 'Tee order' : 'Who plays'}
      </Text>
      {'sides' in match ? <SidesEditor match={match} {...props} /> : <FieldEditor match={match} {...props} />}
    </Column>
  );
}
