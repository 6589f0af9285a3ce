import type { Round, RoundPlayer } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { IssuedLinkSheet } from './issued-link-sheet';

export function GuestLinksSheet({ round, onClose }: { round: Round; onClose(): void }): ReactNode {
  const { api, rounds } = useAccount();
  const [selectedGuest, setSelectedGuest] = useState<RoundPlayer | null>(null);

  const requestPath = async (playerId: string): Promise<string> => {
    // The round or the guest may still be in this device's queue.
    await rounds.getRound(round.id).requestSync();
    const { token } = await readJson(api.guests.links.$post({ json: { roundId: round.id, playerId } }));
    return `/guest/${token}`;
  };

  if (selectedGuest) {
    return (
      <IssuedLinkSheet
        title={`For ${selectedGuest.name} only`}
        description="This link scores this round in a browser, with no account. If they sign up from it, they keep their results."
        requestPath={() => requestPath(selectedGuest.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Guest links" isFlush onClose={onClose}>
      {round.players
        .filter((player) => player.userId === null)
        .map((guest) => (
          <ListRow
            key={guest.id}
            leading={<Avatar name={guest.name} />}
            title={guest.name}
            subtitle="Show their link and QR code"
            onPress={() => setSelectedGuest(guest)}
          />
        ))}
    </Sheet>
  );
}
