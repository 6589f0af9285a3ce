import {
  combineNineRankings,
  createCells,
  createRange,
  getItem,
  joinNames,
  listRepeatedHandicapHoles,
} from '@golf/core';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { Column, Row } from '../../ui/layout';
import type { ScreenHeaderProps } from '../../ui/screen-header';
import { confirmCell, findNextPosition, type CellPosition } from '../scorecards/grid';
import { GridScreen } from '../scorecards/grid-screen';
import { Keypad } from '../scorecards/keypad';
import { getHoleOffset, NineGrid } from '../scorecards/nine-grid';
import { listReadings, UNREADABLE_CARD_MESSAGE, type CardSide } from '../scorecards/read-photo';
import { toPartialCard, type CardDraft } from './course-draft';

const FIELDS = [
  { key: 'pars', label: 'Par', values: createRange(3, 7) },
  { key: 'holeHandicaps', label: 'Handicap', values: createRange(1, 18) },
] as const;
const HANDICAP_COLUMN_INDEX = 1;
const HOLE_COUNT_CHOICES = [
  { value: 18, label: '18 holes' },
  { value: 9, label: '9 holes' },
];

interface CardStepProps extends ScreenHeaderProps {
  sides: readonly CardSide[];
  card: CardDraft;
  onChange(card: CardDraft): void;
  /** Called only for a card with no empty cell and no repeated hole handicap. */
  onNext(): void;
  /** Shown under the grid. */
  children: ReactNode;
}

function listRepeatedHoles(card: CardDraft): number[] {
  return listRepeatedHandicapHoles(toPartialCard(card).holeHandicaps);
}

/** Finds the next empty cell, or doubtful one when `includesDoubtful`, and after those a repeated hole handicap. */
function findOpenPosition(card: CardDraft, start: CellPosition | null, includesDoubtful = true): CellPosition | null {
  const columns = FIELDS.map(({ key }) => card[key].slice(0, card.holeCount));
  const position = findNextPosition(
    columns,
    start,
    (cell) => cell.value === null || (includesDoubtful && cell.isDoubtful),
  );
  const repeatedHoles = listRepeatedHoles(card);
  const repeatedHole = repeatedHoles.find((hole) => hole === start?.hole) ?? repeatedHoles[0];
  return position ?? (repeatedHole ? { columnIndex: HANDICAP_COLUMN_INDEX, hole: repeatedHole } : null);
}

/** Enters all pars, then all hole handicaps, at one tap a cell. */
export function CardStep({ sides, card, onChange, onNext, children, ...headerProps }: CardStepProps): ReactNode {
  const [position, setPosition] = useState(() => findOpenPosition(card, null));
  const repeatedHoles = listRepeatedHoles(card);

  const changeCard = (changes: Partial<CardDraft>, start: CellPosition | null): void => {
    const nextCard = { ...card, ...changes };
    onChange(nextCard);
    setPosition(findOpenPosition(nextCard, start));
  };
  const submitCard = (): void => {
    const openPosition = findOpenPosition(card, null, false);
    if (openPosition) setPosition(openPosition);
    else onNext();
  };
  const renderKeypad = ({ columnIndex, hole }: CellPosition): ReactNode => {
    const { key, label, values } = getItem(FIELDS, columnIndex);
    return (
      <Keypad
        title={`Hole ${hole} · ${label}`}
        error={repeatedHoles.length > 0 ? `Holes ${joinNames(repeatedHoles.map(String))} repeat a handicap.` : null}
        values={values}
        selectedValue={getItem(card[key], hole - 1).value}
        usedValues={key === 'holeHandicaps' ? toPartialCard(card).holeHandicaps : []}
        onEnter={(value) => changeCard({ [key]: confirmCell(card[key], hole, value) }, position)}
        onClose={() => setPosition(null)}
      />
    );
  };

  const columns = [
    { title: 'Par', cells: card.pars, hasTotal: true },
    {
      title: 'Hcp',
      accessibilityLabel: 'Handicap',
      cells: card.holeHandicaps,
      hasTotal: false,
      invalidHoles: repeatedHoles,
    },
  ];
  const firstHoles = card.holeCount === 9 ? ([1] as const) : ([1, 10] as const);
  const combinedHandicaps = combineNineRankings(toPartialCard(card).holeHandicaps);
  const isUnreadable = sides.length > 0 && listReadings(sides).length === 0;
  return (
    <GridScreen
      {...headerProps}
      sides={sides}
      introduction={
        <>
          {isUnreadable && <Banner message={UNREADABLE_CARD_MESSAGE} />}
          {combinedHandicaps && (
            <Banner message="This card ranks each nine on its own. For 18 holes, the front usually takes the odd handicaps.">
              <Button
                label="Use odd, then even"
                variant="secondary"
                onPress={() => changeCard({ holeHandicaps: createCells(combinedHandicaps) }, null)}
              />
            </Banner>
          )}
          <ChoiceGroup
            label="Holes on the card"
            isLabelHidden
            choices={HOLE_COUNT_CHOICES}
            value={card.holeCount}
            onChange={(holeCount) => changeCard({ holeCount }, null)}
          />
        </>
      }
      activeOffset={position && getHoleOffset(position.hole)}
      footer={position ? renderKeypad(position) : <Button label="Next: tees" onPress={submitCard} />}
    >
      <Row>
        {firstHoles.map((firstHole) => (
          <Column key={firstHole} isFlexible>
            <NineGrid firstHole={firstHole} columns={columns} activePosition={position} onSelect={setPosition} />
          </Column>
        ))}
      </Row>
      {children}
    </GridScreen>
  );
}
