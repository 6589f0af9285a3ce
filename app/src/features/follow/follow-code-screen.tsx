import { followCodeParamSchema } from '@golf/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePublicApi } from '../../account/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function FollowCodeScreen(): ReactNode {
  const api = usePublicApi();
  const form = useSchemaForm({
    schema: followCodeParamSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      await api.follow[':code'].$get({ param: { code } });
      router.push(`/follow/${code}`);
    },
  });
  return (
    <Screen
      title="Follow live"
      onBack={goBack}
      footer={<Button label="Follow" isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text>Ask a player for the 6-character code of their round or event. You don’t need an account.</Text>
      <FormField
        control={form.control}
        name="code"
        label="Follow code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <Banner message={form.formError} />
    </Screen>
  );
}
