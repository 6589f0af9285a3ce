import { codeConfirmationSchema, signInSchema, type CodePurpose } from '@golf/core';
import type { ReactNode } from 'react';
import { usePublicApi, useSessionStore } from '../../account/context';
import { readJson } from '../../api/client';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Column } from '../../ui/layout';
import { rethrowSignInError } from './sign-in-errors';

export type AuthMode = 'signIn' | CodePurpose;

export interface Credentials {
  email: string;
  password: string;
}

interface CredentialsFormProps {
  mode: AuthMode;
  defaultValues: Credentials;
  onCodeSent(credentials: Credentials): void;
}

const SUBMIT_LABELS: Record<AuthMode, string> = {
  signIn: 'Sign in',
  signUp: 'Send my code',
  resetPassword: 'Send reset code',
};
const newCredentialsSchema = codeConfirmationSchema.omit({ code: true });

export function CredentialsForm({ mode, defaultValues, onCodeSent }: CredentialsFormProps): ReactNode {
  const api = usePublicApi();
  const sessionStore = useSessionStore();
  const isSignIn = mode === 'signIn';

  const submitCredentials = async (credentials: Credentials): Promise<void> => {
    if (isSignIn) {
      await sessionStore.saveSession(await readJson(api.auth.session.$post({ json: credentials })));
      return;
    }
    await api.auth.code.$post({ json: { email: credentials.email, purpose: mode } });
    onCodeSent(credentials);
  };
  const form = useSchemaForm({
    schema: isSignIn ? signInSchema : newCredentialsSchema,
    defaultValues,
    onSubmit: (credentials) => submitCredentials(credentials).catch(rethrowSignInError),
  });

  return (
    <Column gap="lg">
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={mode === 'resetPassword' ? 'New password' : 'Password'}
        hint={isSignIn ? undefined : 'At least 8 characters.'}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isSignIn ? 'current-password' : 'new-password'}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <Banner message={form.formError} />
      <Button label={SUBMIT_LABELS[mode]} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Column>
  );
}
