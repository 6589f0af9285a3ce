import { PLAYERS_PER_GROUP, type Player } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { NumberStepper } from '../../ui/number-stepper';
import { RuleChoice } from '../../ui/rule-choice';
import { showError } from '../../ui/toasts';
import type { OpenRound } from '../rounds/round-gate';
import { PlayerSheet } from './player-sheet';

interface RoundPlayerSheetProps extends Pick<OpenRound, 'syncedRound' | 'round'> {
  player: Player;
  onClose(): void;
}

/** Edits a player of the round: name, handicap, tee, playing group and withdrawal. */
export function RoundPlayerSheet({ syncedRound, round, player, onClose }: RoundPlayerSheetProps): ReactNode {
  const [changes, setChanges] = useState<Partial<Pick<Player, 'teeId' | 'group' | 'isWithdrawn'>>>({});
  const editedPlayer = { ...player, ...changes };
  const otherPlayers = round.players.filter(({ id }) => id !== player.id);
  const lastGroup = Math.max(0, ...otherPlayers.map(({ group }) => group));
  const teeChoices = round.tees
    .filter((tee) => tee.pars.length >= Math.max(...round.holes))
    .map((tee) => ({ value: tee.id, label: tee.name }));
  const removePlayer = (): void => {
    onClose();
    syncedRound.submitOps({ type: 'removePlayer', playerId: player.id }).catch(showError);
  };

  return (
    <PlayerSheet
      player={player}
      onSave={(values) =>
        syncedRound.submitOps({ type: 'updatePlayer', playerId: player.id, changes: { ...values, ...changes } })
      }
      onClose={onClose}
      hasOtherChanges={Object.keys(changes).length > 0}
    >
      {teeChoices.length > 1 && (
        <ChoiceGroup
          label="Tee"
          choices={teeChoices}
          value={editedPlayer.teeId}
          onChange={(teeId) => setChanges({ ...changes, teeId })}
        />
      )}
      {(round.players.length > PLAYERS_PER_GROUP || Math.max(lastGroup, player.group) > 1) && (
        <NumberStepper
          label="Playing group"
          value={editedPlayer.group}
          min={1}
          max={Math.min(lastGroup + 1, round.players.length)}
          onChange={(group) => setChanges({ ...changes, group })}
        />
      )}
      {round.isStarted && (
        <RuleChoice
          label="Status"
          value={editedPlayer.isWithdrawn}
          options={[
            [false, 'Playing', 'Their matches wait for their score on each hole.'],
            [true, 'Withdrawn', 'Their scores stay. Nobody waits for them, and they rank last.'],
          ]}
          onChange={(isWithdrawn) => setChanges({ ...changes, isWithdrawn })}
        />
      )}
      {otherPlayers.length > 0 && <Button label="Remove from round" variant="plainDanger" onPress={removePlayer} />}
    </PlayerSheet>
  );
}
