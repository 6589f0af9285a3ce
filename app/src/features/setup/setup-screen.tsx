import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { RoundGate, type OpenRound } from '../rounds/round-gate';
import { RoundMenu } from '../rounds/round-menu';
import { getRoundPath } from '../rounds/round-paths';
import { SyncNotices } from '../rounds/sync-notices';
import { MatchesEditor } from './matches-editor';
import { PlayersEditor } from './players-editor';
import { createTeeOps, type TeeSelection } from './setup-ops';
import { StartStep } from './start-step';
import { getStepLabel, type SetupStep } from './steps';
import { TeeStep } from './tee-step';

function SetupSteps(openRound: OpenRound): ReactNode {
  const { syncedRound, round } = openRound;
  const [step, setStep] = useState<Exclude<SetupStep, 'course'>>('players');
  if (round.isStarted) return <Redirect href={getRoundPath(round.id, 'live')} />;

  const changeTee = (selection: TeeSelection): Promise<void> =>
    syncedRound.submitOps(...createTeeOps(round, selection)).then(() => setStep('players'));
  const menu = <RoundMenu syncedRound={syncedRound} />;

  switch (step) {
    case 'tee':
      return (
        <TeeStep
          courseName={round.courseName}
          tees={round.tees}
          defaultTeeId={round.players[0]?.teeId}
          defaultHoles={round.holes}
          onSubmit={changeTee}
          onBack={goBack}
        />
      );
    case 'players':
      return (
        <Screen
          overline={getStepLabel(step)}
          title="Who’s playing?"
          onBack={() => setStep('tee')}
          actions={menu}
          footer={<Button label="Next: matches" onPress={() => setStep('matches')} />}
        >
          <SyncNotices syncedRound={syncedRound} />
          <PlayersEditor {...openRound} />
        </Screen>
      );
    case 'matches':
      return (
        <Screen
          overline={getStepLabel(step)}
          title="What’s the game?"
          onBack={() => setStep('players')}
          actions={menu}
          footer={<Button label="Next: review" onPress={() => setStep('start')} />}
        >
          <SyncNotices syncedRound={syncedRound} />
          <MatchesEditor {...openRound} />
        </Screen>
      );
    case 'start':
      return <StartStep {...openRound} onBack={() => setStep('matches')} />;
  }
}

/** Steps 3 to 5. Each edit is an op, so set-up works offline and survives a restart. */
export function SetupScreen(): ReactNode {
  return <RoundGate>{(openRound) => <SetupSteps {...openRound} />}</RoundGate>;
}
