import { codeConfirmationSchema, type CodePurpose } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePublicApi } from '../../account/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showError, showToast } from '../../ui/toasts';
import { rethrowSignInError } from './sign-in-errors';

interface CodeScreenProps {
  email: string;
  purpose: CodePurpose;
  onConfirm(code: string): Promise<void>;
  onBack(): void;
}

const codeFormSchema = codeConfirmationSchema.pick({ code: true });

export function CodeScreen({ email, purpose, onConfirm, onBack }: CodeScreenProps): ReactNode {
  const api = usePublicApi();
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onConfirm(code).catch(rethrowSignInError),
  });
  const resendMutation = useMutation({
    mutationFn: () => api.auth.code.$post({ json: { email, purpose } }),
    onSuccess: () => showToast('A new code is on its way'),
    onError: showError,
  });

  return (
    <Screen
      title="Check your e-mail"
      onBack={onBack}
      footer={<Button label="Confirm" isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text>Enter the 6-digit code that we sent to {email}.</Text>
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
