import { accountDeletionSchema, ANONYMOUS_PLAYER_NAME } from '@golf/core';
import type { ReactNode } from 'react';
import { useAccount, useSessionStore, useUser } from '../../account/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toasts';

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const account = useAccount();
  const sessionStore = useSessionStore();
  const { isPro } = useUser();
  const form = useSchemaForm({
    schema: accountDeletionSchema,
    defaultValues: { confirmation: '' },
    onSubmit: async (json) => {
      await account.api.profile.deletion.$post({ json });
      await Promise.all([sessionStore.endSession(account.token, 'signedOut'), account.eraseLocalData()]);
      showToast('Your account has been deleted');
    },
  });
  return (
    <Sheet
      title="Delete your account?"
      onClose={onClose}
      footer={
        <Button label="Delete my account" variant="danger" isBusy={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <Text>
        Your profile, your friends and the rounds that only you can see are erased for good. In other players’ results
        you become “{ANONYMOUS_PLAYER_NAME}”.
      </Text>
      {isPro && <Banner message="This doesn’t cancel Pro. Cancel the subscription in your app store first." />}
      <FormField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Banner message={form.formError} />
    </Sheet>
  );
}
