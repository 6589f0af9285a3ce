import { formatHandicapIndex, handicapIndexTextSchema, profileSchema } from '@golf/core';
import { useEffect, type ReactNode } from 'react';
import { useAccount, useSessionStore, useUser } from '../../account/context';
import { readJson } from '../../api/client';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { HandicapField } from '../../ui/handicap-field';
import { Column } from '../../ui/layout';

const profileFormSchema = profileSchema.extend({ handicapIndex: handicapIndexTextSchema });

interface ProfileFormProps {
  submitLabel: string;
  onSaved?(): void;
  onDirtyChange?(isDirty: boolean): void;
}

export function ProfileForm({ submitLabel, onSaved, onDirtyChange }: ProfileFormProps): ReactNode {
  const { api } = useAccount();
  const sessionStore = useSessionStore();
  const { username, displayName, handicapIndex } = useUser();
  const form = useSchemaForm({
    schema: profileFormSchema,
    defaultValues: {
      displayName,
      username: username ?? '',
      handicapIndex: username === null ? '' : formatHandicapIndex(handicapIndex),
    },
    onSubmit: async (profile) => {
      await sessionStore.updateUser(await readJson(api.me.$put({ json: profile })));
      onSaved?.();
    },
  });
  const { isDirty } = form.formState;
  useEffect(() => void onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
  return (
    <Column gap="lg">
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="As it goes on the scorecard."
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormField
        control={form.control}
        name="username"
        label="Username"
        hint="Friends find you by it. 3 to 20 letters, digits or underscores."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <HandicapField control={form.control} name="handicapIndex" onSubmitEditing={form.submitForm} />
      <Banner message={form.formError} />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );
}
