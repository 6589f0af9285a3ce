import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '../../ui/navigation';
import { HeadToHead } from '../rivalries/head-to-head';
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
          firstTeeContent={<HeadToHead round={openRound.round} />}
          onBack={goBack}
          onShowResult={() => router.replace(getRoundPath(openRound.round.id, 'final'))}
        />
      )}
    </RoundGate>
  );
}
