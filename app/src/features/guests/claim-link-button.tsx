import type { GuestPerson } from '@golf/core';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { Button } from '../../ui/button';
import { IssuedLinkSheet } from './issued-link-sheet';

export function ClaimLinkButton({ guest }: { guest: GuestPerson }): ReactNode {
  const { api } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const requestPath = async (): Promise<string> => {
    const { token } = await readJson(api.guests[':id']['claim-link'].$post({ param: { id: guest.id } }));
    return `/claim/${token}`;
  };
  return (
    <>
      <Button label="Invite to claim their rounds" icon={QrCode} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <IssuedLinkSheet
          title={`For ${guest.name} only`}
          description={`Whoever signs up with this link takes over all of ${guest.name}’s rounds and becomes your friend. It works for a week.`}
          requestPath={requestPath}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
