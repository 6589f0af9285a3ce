import { findUserMember, isOrganizer, requireDefined } from '@golf/core';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { HeaderMenu } from '../../ui/header-menu';
import { LinkSheet } from '../../ui/link-sheet';
import { useAction } from '../../ui/use-action';
import type { EventProps } from './event-gate';

export function EventMenu({ event }: EventProps): ReactNode {
  const { api, userId } = useAccount();
  const { runAction } = useAction();
  const [isCodeShown, setIsCodeShown] = useState(false);
  const member = requireDefined(findUserMember(event, userId), 'the user’s member');
  const { id, followCode } = event;

  const exitEvent = (sendRequest: () => Promise<unknown>): void =>
    runAction(() => sendRequest().then(() => router.dismissTo('/events')));

  return (
    <>
      <HeaderMenu
        label="Event menu"
        title={event.name}
        items={[
          isOrganizer(member) && {
            icon: Pencil,
            title: 'Edit event',
            subtitle: 'Name, scoring and points',
            onSelect: () => router.push(`/event/${id}/settings`),
          },
          followCode !== null && {
            icon: Radio,
            title: 'Event code',
            subtitle: 'Put the board on a TV, or let anyone watch',
            onSelect: () => setIsCodeShown(true),
          },
          {
            icon: LogOut,
            title: 'Leave event',
            confirmation: {
              title: 'Leave this event?',
              message:
                'Your points and expenses stay, and you come out of the rounds still to be played. You’ll need an organizer to get back in.',
              confirmLabel: 'Leave',
            },
            onSelect: () =>
              exitEvent(() => api.events[':id'].members[':itemId'].$delete({ param: { id, itemId: member.id } })),
          },
          member.role === 'owner' && {
            icon: Trash,
            title: 'Delete event',
            isDestructive: true,
            confirmation: {
              title: 'Delete this event?',
              message:
                'Its schedule, standings and expenses go for everyone, and can’t be brought back. Players keep the rounds they played.',
              confirmLabel: 'Delete',
            },
            onSelect: () => exitEvent(() => api.events[':id'].$delete({ param: { id } })),
          },
        ]}
      />
      {isCodeShown && (
        <LinkSheet
          title="Event code"
          description="Opens the TV board and every live round in any browser, with no account."
          path={`/tv/${followCode}`}
          code={followCode}
          onClose={() => setIsCodeShown(false)}
        />
      )}
    </>
  );
}
