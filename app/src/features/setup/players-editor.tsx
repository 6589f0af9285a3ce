import {
  ApiError,
  createRoundPlayer,
  exceedsFreePlayerLimit,
  formatHandicapIndex,
  FREE_PLAYER_LIMIT_MESSAGE,
  getTee,
  listGroups,
  type PlayerCandidate,
  type RoundPlayer,
} from '@golf/core';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../account/context';
import { useServices } from '../../services/context';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { showError } from '../../ui/toasts';
import { PlayerSuggestions } from '../friends/player-suggestions';
import type { OpenRound } from '../rounds/round-gate';
import { InvitationSheet } from '../rounds/round-link-sheets';
import { CourseHandicapFigure } from './course-handicap-figure';
import { PlayerSheet } from './player-sheet';
import { RoundPlayerSheet } from './round-player-sheet';

export function PlayersEditor({ syncedRound, round, result }: OpenRound): ReactNode {
  const { createId } = useServices();
  const user = useUser();
  const [openSheet, setOpenSheet] = useState<'guest' | 'invitation' | null>(null);
  const [editedPlayerId, setEditedPlayerId] = useState<string | null>(null);
  const editedPlayer = round.players.find((player) => player.id === editedPlayerId);

  const hasGroups = listGroups(round, null).length > 1;

  const addPlayer = async (candidate: PlayerCandidate): Promise<void> => {
    const player = createRoundPlayer(round, createId(), candidate);
    // Another owner's subscription is known only from a round that already exceeds the limit.
    const isCovered = user.isPro || (round.ownerId !== user.id && exceedsFreePlayerLimit(round));
    if (!isCovered && exceedsFreePlayerLimit({ ...round, players: [...round.players, player] })) {
      throw new ApiError('subscriptionRequired', FREE_PLAYER_LIMIT_MESSAGE);
    }
    await syncedRound.submitOps({ type: 'addPlayer', player });
  };
  const describePlayer = (player: RoundPlayer): string =>
    [
      player.isWithdrawn && 'Withdrawn',
      !player.userId && 'Guest',
      `Index ${formatHandicapIndex(player.handicapIndex)}`,
      getTee(round, player.teeId).name,
      hasGroups && `Group ${player.group}`,
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <Section title="Players">
        <Panel>
          {round.players.map((player) => (
            <ListRow
              key={player.id}
              leading={<Avatar name={player.name} />}
              title={player.name}
              subtitle={describePlayer(player)}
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
          <Button label="Invite" variant="secondary" icon={Link} onPress={() => setOpenSheet('invitation')} />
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
        <RoundPlayerSheet
          syncedRound={syncedRound}
          round={round}
          player={editedPlayer}
          onClose={() => setEditedPlayerId(null)}
        />
      )}
    </>
  );
}
