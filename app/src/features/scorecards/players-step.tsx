import { formatHandicapIndex, getPlayer, getTee, sumNumbers, type PlayerCandidate, type RoundSetup } from '@golf/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { PlayerSheet } from '../setup/player-sheet';
import { listCellValues } from './grid';
import { PersonSheet } from './person-sheet';
import { PhotoViewer } from './photo-viewer';
import type { CardSide } from './read-photo';
import { createEmptyRow, getRowName, hasScores, updateRow, type ScoreRow } from './score-rows';

interface PlayersStepProps {
  overline: string;
  sides: CardSide[];
  rows: ScoreRow[];
  /** Has a player for each row that has a person. */
  setup: RoundSetup;
  onChange(rows: ScoreRow[]): void;
  onNext(): void;
  onBack(): void;
}

function describePlayer(setup: RoundSetup, playerId: string): string {
  const { handicapIndex, teeId } = getPlayer(setup, playerId);
  return `Index ${formatHandicapIndex(handicapIndex)} · ${getTee(setup, teeId).name}`;
}

function GrossTotal({ row }: { row: ScoreRow }): ReactNode {
  const total = sumNumbers(listCellValues(row.cells).filter((gross) => typeof gross === 'number'));
  return <Text variant="title">{total > 0 ? total : '–'}</Text>;
}

export function PlayersStep({ overline, sides, rows, setup, onChange, onNext, onBack }: PlayersStepProps): ReactNode {
  const { createId } = useServices();
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const closeSheet = (): void => setOpenRowId(null);
  const addPartner = (): void => {
    const row = createEmptyRow(createId());
    onChange([...rows.filter((other) => other.person || hasScores(other)), row]);
    setOpenRowId(row.id);
  };
  const submitPlayers = (): void => {
    const unassignedRow = rows.find((row) => !row.person && hasScores(row));
    if (unassignedRow) setOpenRowId(unassignedRow.id);
    else onNext();
  };

  const renderSheet = (row: ScoreRow): ReactNode => {
    const { id, person, writtenName } = row;
    const changeRow = (changes: Partial<ScoreRow>): void => onChange(updateRow(rows, id, changes));
    if (!person) {
      const selectPerson = (selectedPerson: PlayerCandidate): void => {
        changeRow({ person: selectedPerson });
        closeSheet();
      };
      return (
        <PersonSheet
          title={hasScores(row) ? `Who is ${getRowName(row, rows.indexOf(row))}?` : 'Add a partner'}
          defaultGuestName={writtenName ?? ''}
          assignedPeople={setup.players}
          onSelect={selectPerson}
          onClose={closeSheet}
        />
      );
    }
    const player = getPlayer(setup, id);
    const teeChoices = setup.tees.map((tee) => ({ value: tee.id, label: tee.name }));
    return (
      <PlayerSheet
        player={player}
        onSave={async (values) => changeRow({ person: { ...person, ...values } })}
        onClose={closeSheet}
      >
        <ChoiceGroup label="Tee" choices={teeChoices} value={player.teeId} onChange={(teeId) => changeRow({ teeId })} />
        <Button label="This is someone else" variant="plain" onPress={() => changeRow({ person: null })} />
      </PlayerSheet>
    );
  };

  const openRow = rows.find((row) => row.id === openRowId);
  return (
    <Screen
      overline={overline}
      title="Who’s who?"
      onBack={onBack}
      footer={<Button label="Next: game" onPress={submitPlayers} />}
    >
      <Section title="Names on the card">
        <Panel>
          <PhotoViewer photos={sides.map((side) => side.photo)} />
          {rows.map(
            (row, index) =>
              (row.person || hasScores(row)) && (
                <ListRow
                  key={row.id}
                  leading={<Avatar name={row.person?.name ?? '?'} color={row.person ? 'sideB' : 'level'} />}
                  title={row.person?.name ?? `Who is ${getRowName(row, index)}?`}
                  subtitle={row.person ? describePlayer(setup, row.id) : 'You, a friend or a guest'}
                  trailing={<GrossTotal row={row} />}
                  onPress={() => setOpenRowId(row.id)}
                />
              ),
          )}
        </Panel>
        <Text variant="caption" color="textMuted">
          Tap a player to set the handicap or tee they played off that day.
        </Text>
      </Section>
      <Button label="Add a partner who shared a ball" variant="plain" icon={Plus} onPress={addPartner} />
      {openRow && renderSheet(openRow)}
    </Screen>
  );
}
