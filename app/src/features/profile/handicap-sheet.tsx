import { formatHandicapIndex, handicapIndexTextSchema } from '@golf/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAccount, useSessionStore, useUser } from '../../account/context';
import { readJson } from '../../api/client';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useSchemaForm } from '../../ui/form';
import { HandicapField } from '../../ui/handicap-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const handicapFormSchema = z.object({ handicapIndex: handicapIndexTextSchema });

export function HandicapSheet({ onClose }: { onClose(): void }): ReactNode {
  const { api } = useAccount();
  const sessionStore = useSessionStore();
  const form = useSchemaForm({
    schema: handicapFormSchema,
    defaultValues: { handicapIndex: formatHandicapIndex(useUser().handicapIndex) },
    onSubmit: async (json) => {
      await sessionStore.updateUser(await readJson(api.me.handicap.$put({ json })));
      onClose();
    },
  });
  return (
    <Sheet
      title="Update your index"
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text color="textMuted">New rounds use it. Rounds that are already set up keep their strokes.</Text>
      <HandicapField
        control={form.control}
        name="handicapIndex"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <Banner message={form.formError} />
    </Sheet>
  );
}
