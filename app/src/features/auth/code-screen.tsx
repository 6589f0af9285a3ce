import { codeConfirmationSchema, type CodePurpose } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePublicApi, useSessionStore } from '../../account/context';
import { readJson } from '../../api/client';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showError, showToast } from '../../ui/toasts';
import type { Credentials } from './credentials-form';
import { rethrowSignInError } from './sign-in-errors';

interface CodeScreenProps {
  credentials: Credentials;
  purpose: CodePurpose;
  onBack(): void;
}

const codeFormSchema = codeConfirmationSchema.pick({ code: true });

export function CodeScreen({ credentials, purpose, onBack }: CodeScreenProps): ReactNode {
  const api = usePublicApi();
  const sessionStore = useSessionStore();
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      const session = await readJson(api.auth.confirmation.$post({ json: { ...credentials, code } })).catch(
        rethrowSignInError,
      );
      await sessionStore.saveSession(session);
    },
  });
  const resendMutation = useMutation({
    mutationFn: () => api.auth.code.$post({ json: { email: credentials.email, purpose } }),
    onSuccess: () => showToast('A new code is on its way'),
    onError: showError,
  });

  return (
    <Screen
      title="Check your e-mail"
      onBack={onBack}
      footer={<Button label="Confirm" isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text>Enter the 6-digit code that we sent to {credentials.email}.</Text>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <Banner message={form.formError} />
      <Button
        label="Send a new code"
        variant="plain"
        isBusy={resendMutation.isPending}
        onPress={resendMutation.mutate}
      />
    </Screen>
  );
}
