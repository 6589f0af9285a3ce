import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '../../ui/navigation';
import { RoundGate } from '../rounds/round-gate';
import { RoundMenu } from '../rounds/round-menu';
import { getRoundPath } from '../rounds/round-paths';
import { ScoringView } from './scoring-view';

export function ScoringScreen(): ReactNode {
  return (
    <RoundGate>
      {(openRound) => (
        <ScoringView
          {...openRound}
          menu={<RoundMenu syncedRound={openRound.syncedRound} />}
          onBack={goBack}
          onShowResult={() => router.replace(getRoundPath(openRound.round.id, 'final'))}
        />
      )}
    </RoundGate>
  );
}
