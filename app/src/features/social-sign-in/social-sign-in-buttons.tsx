import { SOCIAL_PROVIDER_NAMES } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePublicApi, useSessionStore } from '../../account/context';
import { readJson } from '../../api/client';
import { describeError } from '../../api/errors';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { LoadingState } from '../../ui/states';
import { Text } from '../../ui/text';
import { rethrowSignInError } from '../auth/sign-in-errors';
import { requestCredential } from './request-credential';
import { useSocialProviders, type AvailableProvider } from './use-social-providers';

export function SocialSignInButtons(): ReactNode {
  const api = usePublicApi();
  const sessionStore = useSessionStore();
  const { configuredProviders, availableProviders } = useSocialProviders();

  const signInWithProvider = async (availableProvider: AvailableProvider): Promise<void> => {
    const credential = await requestCredential(api, availableProvider);
    if (credential) await sessionStore.saveSession(await readJson(api.social.session.$post({ json: credential })));
  };
  const signInMutation = useMutation({
    mutationFn: (availableProvider: AvailableProvider) =>
      signInWithProvider(availableProvider).catch(rethrowSignInError),
  });

  if (configuredProviders.length === 0) return null;
  if (availableProviders.length === 0) {
    const providerNames = configuredProviders.map((provider) => SOCIAL_PROVIDER_NAMES[provider]).join(' or ');
    return (
      <Text variant="caption" color="textMuted" isCentered>
        Joined with {providerNames}? Add an e-mail and password under Profile on that phone, then use them here.
      </Text>
    );
  }
  if (signInMutation.isPending) return <LoadingState />;
  return (
    <Column gap="sm">
      <Banner message={signInMutation.error && describeError(signInMutation.error)} />
      {availableProviders.map(({ provider, client }) => (
        <client.Button key={provider} onPress={() => signInMutation.mutate({ provider, client })} />
      ))}
    </Column>
  );
}
