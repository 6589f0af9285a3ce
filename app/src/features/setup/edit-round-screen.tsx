import { getTee } from '@golf/core';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showError } from '../../ui/toasts';
import { RoundGate, type OpenRound } from '../rounds/round-gate';
import { SyncNotices } from '../rounds/sync-notices';
import { HolesPicker } from './holes-picker';
import { MatchesEditor } from './matches-editor';
import { PlayersEditor } from './players-editor';
import { createHolesOp } from './setup-ops';

function EditRoundView(openRound: OpenRound): ReactNode {
  const { syncedRound, round } = openRound;
  return (
    <Screen
      overline={round.courseName}
      title="Edit round"
      onBack={goBack}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <SyncNotices syncedRound={syncedRound} />
      <Text color="textMuted">Scores stay on the card, and every result is worked out again from the first hole.</Text>
      <MatchesEditor {...openRound} />
      <PlayersEditor {...openRound} />
      <HolesPicker
        holes={round.holes}
        isNineHoleCourse={round.players.some((player) => getTee(round, player.teeId).pars.length === 9)}
        onChange={(holes) => syncedRound.submitOps(createHolesOp(round, holes)).catch(showError)}
      />
    </Screen>
  );
}

/** Corrects the players, matches and holes of a round that has started. */
export function EditRoundScreen(): ReactNode {
  return <RoundGate>{(openRound) => <EditRoundView {...openRound} />}</RoundGate>;
}
