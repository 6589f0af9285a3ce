import { findUserMember, isOrganizer, requireDefined } from '@golf/core';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { IconButton } from '../../ui/button';
import { LinkSheet } from '../../ui/link-sheet';
import { ListRow } from '../../ui/list-row';
import { ConfirmSheet, Sheet } from '../../ui/sheet';
import type { EventProps } from './event-gate';
import { useAction } from './use-event-api';

type OpenSheet = 'menu' | 'followCode' | 'leave' | 'delete' | null;

export function EventMenu({ event }: EventProps): ReactNode {
  const { api, userId } = useAccount();
  const { runAction } = useAction();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const member = requireDefined(findUserMember(event, userId), 'the user’s member');
  const { id, followCode } = event;

  const openSettings = (): void => {
    closeSheet();
    router.push(`/event/${id}/settings`);
  };
  const exitEvent = (sendRequest: () => Promise<unknown>): void => {
    closeSheet();
    runAction(() => sendRequest().then(() => router.dismissTo('/events')));
  };
  const leaveEvent = (): void =>
    exitEvent(() => api.events[':id'].members[':itemId'].$delete({ param: { id, itemId: member.id } }));
  const deleteEvent = (): void => exitEvent(() => api.events[':id'].$delete({ param: { id } }));

  return (
    <>
      <IconButton icon={Ellipsis} label="Event menu" color="onBand" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={event.name} isFlush onClose={closeSheet}>
          {isOrganizer(member) && (
            <ListRow icon={Pencil} title="Edit event" subtitle="Name, scoring and points" onPress={openSettings} />
          )}
          {followCode !== null && (
            <ListRow
              icon={Radio}
              title="Event code"
              subtitle="Put the board on a TV, or let anyone watch"
              onPress={() => setOpenSheet('followCode')}
            />
          )}
          <ListRow icon={LogOut} title="Leave event" onPress={() => setOpenSheet('leave')} />
          {member.role === 'owner' && (
            <ListRow icon={Trash} title="Delete event" isDestructive onPress={() => setOpenSheet('delete')} />
          )}
        </Sheet>
      )}
      {openSheet === 'followCode' && (
        <LinkSheet
          title="Event code"
          description="Opens the TV board and every live round in any browser, with no account."
          path={`/tv/${followCode}`}
          code={followCode}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'leave' && (
        <ConfirmSheet
          title="Leave this event?"
          message="Your points and expenses stay, and you come out of the rounds still to be played. You’ll need an organizer to get back in."
          confirmLabel="Leave"
          onConfirm={leaveEvent}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this event?"
          message="Its schedule, standings and expenses go for everyone, and can’t be brought back. Players keep the rounds they played."
          confirmLabel="Delete"
          onConfirm={deleteEvent}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
