import { SOCIAL_PROVIDER_NAMES, SOCIAL_PROVIDERS, type SignInMethods, type SocialProvider } from '@golf/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { describeError } from '../../api/errors';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { showError } from '../../ui/toasts';
import { requestCredential } from './request-credential';
import { useSocialProviders, type AvailableProvider } from './use-social-providers';

const SIGN_IN_METHODS_KEY = ['signInMethods'];

function LinkedProviderRow({ provider }: { provider: SocialProvider }): ReactNode {
  const { api } = useAccount();
  const unlinkProvider = (): Promise<SignInMethods> =>
    readJson(api.social.identities[':provider'].$delete({ param: { provider } }));
  return <ProviderRow provider={provider} subtitle="Linked" actionLabel="Unlink" onAction={unlinkProvider} />;
}

function UnlinkedProviderRow({ provider, client }: AvailableProvider): ReactNode {
  const { api } = useAccount();
  const linkProvider = async (): Promise<SignInMethods | null> => {
    const credential = await requestCredential(api, { provider, client });
    return credential && readJson(api.social.identities.$post({ json: credential }));
  };
  return <ProviderRow provider={provider} subtitle="Not linked" actionLabel="Link" onAction={linkProvider} />;
}

interface ProviderRowProps {
  provider: SocialProvider;
  subtitle: string;
  actionLabel: string;
  /** Resolves with null when nothing changed. */
  onAction(): Promise<SignInMethods | null>;
}

function ProviderRow({ provider, subtitle, actionLabel, onAction }: ProviderRowProps): ReactNode {
  const { queryClient } = useAccount();
  const providerName = SOCIAL_PROVIDER_NAMES[provider];
  const mutation = useMutation({
    mutationFn: onAction,
    onSuccess: (signInMethods) => {
      if (signInMethods) queryClient.setQueryData(SIGN_IN_METHODS_KEY, signInMethods);
    },
    onError: showError,
  });
  const button = (
    <Button
      label={actionLabel}
      accessibilityLabel={`${actionLabel} ${providerName}`}
      variant="secondary"
      isBusy={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
  return <ListRow icon={KeyRound} title={providerName} subtitle={subtitle} trailing={button} />;
}

function SignInMethodRows({ email, providers: linkedProviders }: SignInMethods): ReactNode {
  const { availableProviders } = useSocialProviders();
  return (
    <>
      {email ? (
        <ListRow icon={Mail} title="E-mail" subtitle={email} />
      ) : (
        <ListRow
          icon={Mail}
          title="Add e-mail and password"
          subtitle="To sign in from a browser or any phone"
          onPress={() => router.push('/add-email')}
        />
      )}
      {SOCIAL_PROVIDERS.map((provider) => {
        if (linkedProviders.includes(provider)) return <LinkedProviderRow key={provider} provider={provider} />;
        const availableProvider = availableProviders.find((candidate) => candidate.provider === provider);
        return availableProvider && <UnlinkedProviderRow key={provider} {...availableProvider} />;
      })}
    </>
  );
}

export function LinkedAccountsSection(): ReactNode {
  const { api } = useAccount();
  const query = useQuery({ queryKey: SIGN_IN_METHODS_KEY, queryFn: () => readJson(api.social.identities.$get()) });
  useRefetchOnFocus(query);
  return (
    <Section title="Ways to sign in">
      <Panel>
        {query.data ? (
          <SignInMethodRows {...query.data} />
        ) : (
          <ListRow icon={Mail} title="E-mail" subtitle={query.error ? describeError(query.error) : 'Loading…'} />
        )}
      </Panel>
    </Section>
  );
}
