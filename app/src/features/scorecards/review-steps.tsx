import {
  createDefaultMatch,
  createRoundPlayer,
  findMatchError,
  getDefaultFormat,
  listPaperHoles,
  mergeReadings,
  type Match,
  type PlayerCandidate,
  type RoundPlayer,
  type RoundSetup,
} from '@golf/core';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import { getTodayDate } from '../../ui/format-date';
import { useDiscardConfirmation } from '../../ui/use-discard-confirmation';
import { CourseStep, type Venue } from './course-step';
import { GameStep } from './game-step';
import { listCellValues } from './grid';
import { PlayersStep } from './players-step';
import { listReadings, type CardSide } from './read-photo';
import { createScoreRows, listRowScores, type ScoreRow } from './score-rows';
import { ScoresStep } from './scores-step';

const STEPS = ['scores', 'course', 'players', 'game'] as const;

interface ReviewStepsProps {
  sides: CardSide[];
  /** Everyone whose name may be on the card. */
  people: PlayerCandidate[];
  onDiscard(): void;
}

function createSetup(rows: ScoreRow[], { course, teeId }: Venue, date: string, matches: Match[]): RoundSetup {
  const holes = listPaperHoles(listRowScores(rows));
  const tees = course.tees.filter((tee) => tee.pars.length >= Math.max(...holes));
  const players: RoundPlayer[] = [];
  for (const row of rows) {
    if (!row.person) continue;
    const ownTee = tees.find((tee) => tee.id === row.teeId);
    players.push({ ...createRoundPlayer({ players, tees }, row.id, row.person), teeId: ownTee?.id ?? teeId });
  }
  return {
    courseId: course.id,
    courseName: course.name,
    date,
    tees,
    holes,
    eventId: null,
    players,
    matches,
    isStarted: true,
  };
}

/** Turns the photographed `sides` into a round. Nothing is saved before the last step. */
export function ReviewSteps({ sides, people, onDiscard }: ReviewStepsProps): ReactNode {
  const { createId } = useServices();
  const [step, setStep] = useState<(typeof STEPS)[number]>('scores');
  const [initialRows] = useState(() => createScoreRows(mergeReadings(listReadings(sides)).players, people, createId));
  const [rows, setRows] = useState(initialRows);
  const [venue, setVenue] = useState<Venue | null>(null);
  const [date, setDate] = useState(getTodayDate);
  const [matches, setMatches] = useState<Match[]>([]);
  const { requestDiscard, discardSheet } = useDiscardConfirmation(rows !== initialRows || venue !== null, onDiscard);
  const overline = `Step ${STEPS.indexOf(step) + 1} of ${STEPS.length}`;

  if (step === 'scores') {
    return (
      <>
        <ScoresStep
          overline={overline}
          sides={sides}
          rows={rows}
          onChange={setRows}
          onNext={() => setStep('course')}
          onBack={requestDiscard}
        />
        {discardSheet}
      </>
    );
  }
  if (step === 'course' || !venue) {
    return (
      <CourseStep
        overline={overline}
        sides={sides}
        holes={listPaperHoles(listRowScores(rows))}
        venue={venue}
        date={date}
        onVenueChange={setVenue}
        onDateChange={setDate}
        onNext={() => setStep('players')}
        onBack={() => setStep('scores')}
      />
    );
  }

  const setup = createSetup(rows, venue, date, matches);
  if (step === 'players') {
    const openGameStep = (): void => {
      const playerIds = setup.players.map((player) => player.id);
      const defaultMatch = createDefaultMatch(createId(), getDefaultFormat(playerIds.length), playerIds);
      setMatches((matches.length > 0 ? matches : [defaultMatch]).filter((match) => !findMatchError(match, playerIds)));
      setStep('game');
    };
    return (
      <PlayersStep
        overline={overline}
        sides={sides}
        rows={rows}
        setup={setup}
        onChange={setRows}
        onNext={openGameStep}
        onBack={() => setStep('course')}
      />
    );
  }
  const scores = Object.fromEntries(rows.map((row) => [row.id, listCellValues(row.cells)]));
  return (
    <GameStep
      overline={overline}
      setup={setup}
      scores={scores}
      onMatchesChange={setMatches}
      onBack={() => setStep('players')}
    />
  );
}
