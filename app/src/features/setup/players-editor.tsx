import { createRoundPlayer, formatHandicapIndex, getTee, type PlayerCandidate } from '@golf/core';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { showError } from '../../ui/toasts';
import type { OpenRound } from '../rounds/round-gate';
import { InvitationSheet } from '../rounds/round-link-sheets';
import { CourseHandicapFigure } from './course-handicap-figure';
import { PlayerSheet } from './player-sheet';
import { PlayerSuggestions } from '../friends/player-suggestions';

export function PlayersEditor({ syncedRound, round, result }: OpenRound): ReactNode {
  const { createId } = useServices();
  const [openSheet, setOpenSheet] = useState<'guest' | 'invitation' | null>(null);
  const [editedPlayerId, setEditedPlayerId] = useState<string | null>(null);
  const editedPlayer = round.players.find((player) => player.id === editedPlayerId);

  const addPlayer = (candidate: PlayerCandidate): Promise<void> =>
    syncedRound.submitOps({ type: 'addPlayer', player: createRoundPlayer(round, createId(), candidate) });
  const removePlayer = (playerId: string): void => {
    setEditedPlayerId(null);
    syncedRound.submitOps({ type: 'removePlayer', playerId }).catch(showError);
  };

  return (
    <>
      <Section title="Players">
        <Panel>
          {round.players.map((player) => (
            <ListRow
              key={player.id}
              leading={<Avatar name={player.name} />}
              title={player.name}
              subtitle={`${player.userId ? '' : 'Guest · '}Index ${formatHandicapIndex(player.handicapIndex)} · ${getTee(round, player.teeId).name}`}
              trailing={<CourseHandicapFigure courseHandicap={result.courseHandicaps[player.id] ?? 0} />}
              onPress={() => setEditedPlayerId(player.id)}
            />
          ))}
        </Panel>
        <Row>
          <Button
            label="Add a guest"
            variant="secondary"
            icon={UserPlus}
            isFlexible
            onPress={() => setOpenSheet('guest')}
          />
          <Button
            label="Invite"
            variant="secondary"
            icon={Link}
            isFlexible
            onPress={() => setOpenSheet('invitation')}
          />
        </Row>
      </Section>
      <PlayerSuggestions addedPeople={round.players} onAdd={(candidate) => addPlayer(candidate).catch(showError)} />
      {openSheet === 'guest' && (
        <PlayerSheet
          onSave={(values) => addPlayer({ ...values, userId: null, guestId: createId() })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'invitation' && <InvitationSheet syncedRound={syncedRound} onClose={() => setOpenSheet(null)} />}
      {editedPlayer && (
        <PlayerSheet
          player={editedPlayer}
          onSave={(changes) => syncedRound.submitOps({ type: 'updatePlayer', playerId: editedPlayer.id, changes })}
          onClose={() => setEditedPlayerId(null)}
        >
          <Button label="Remove from round" variant="plain" onPress={() => removePlayer(editedPlayer.id)} />
        </PlayerSheet>
      )}
    </>
  );
}
