import { formatCount } from '@golf/core';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import type { SyncedRound } from '../../sync/synced-round';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmSheet, Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showError } from '../../ui/toasts';

const RefusalBanner = observer(function RefusalBanner({ syncedRound }: { syncedRound: SyncedRound }): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { refusal } = syncedRound;
  if (!refusal || !syncedRound.round) return null;

  const changeCount = formatCount(syncedRound.pendingOpCount, 'unsent change');
  return (
    <Banner
      message={`${refusal.message} The card from ${syncedRound.round.courseName} is kept on this phone, with ${changeCount}.`}
    >
      {refusal.code === 'subscriptionRequired' && (
        <Button label="See Pro" variant="secondary" onPress={() => router.push('/paywall')} />
      )}
      <Button label="Send again" variant="secondary" onPress={() => syncedRound.requestSync()} />
      <Button label="Discard" variant="plainDanger" onPress={() => setIsConfirmingDiscard(true)} />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this card?"
          message={`This erases it from this phone, with ${changeCount}.`}
          confirmLabel="Discard"
          onConfirm={() => syncedRound.discardLocalCopy().catch(showError)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Banner>
  );
});

const NoticeBanner = observer(function NoticeBanner({ syncedRound }: { syncedRound: SyncedRound }): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const { notices } = syncedRound;
  if (notices.length === 0) return null;

  return (
    <Banner
      message={
        notices.length === 1 ? notices[0]?.message : `${notices.length} of your changes were replaced or not accepted.`
      }
    >
      {notices.length > 1 && <Button label="See them" variant="secondary" onPress={() => setIsListOpen(true)} />}
      {notices.some((notice) => notice.refusedOp) && syncedRound.round && (
        <Button
          label="Send again"
          variant="secondary"
          onPress={() => syncedRound.resendRefusedOps().catch(showError)}
        />
      )}
      <Button
        label="Dismiss"
        variant="secondary"
        onPress={() => syncedRound.dismissNotices(notices.map((notice) => notice.id)).catch(showError)}
      />
      {isListOpen && (
        <Sheet title="Not on the card" onClose={() => setIsListOpen(false)}>
          {notices.map((notice) => (
            <Text key={notice.id}>{notice.message}</Text>
          ))}
        </Sheet>
      )}
    </Banner>
  );
});

/** Shows what the server refused or another player replaced, until the user deals with it. */
export function SyncNotices({ syncedRound }: { syncedRound: SyncedRound }): ReactNode {
  return (
    <>
      <RefusalBanner syncedRound={syncedRound} />
      <NoticeBanner syncedRound={syncedRound} />
    </>
  );
}
