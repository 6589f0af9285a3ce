import type { SocialProvider } from '@golf/core';
import { useQuery } from '@tanstack/react-query';
import { usePublicApi } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useServices } from '../../services/context';
import type { ProviderClient } from '../../services/social-sign-in';

export interface AvailableProvider {
  provider: SocialProvider;
  client: ProviderClient;
}

interface SocialProviders {
  /** Those that the server accepts. */
  configuredProviders: SocialProvider[];
  /** Those that this device supports as well. */
  availableProviders: AvailableProvider[];
}

export function useSocialProviders(): SocialProviders {
  const api = usePublicApi();
  const { socialSignIn } = useServices();
  const query = useQuery({ queryKey: ['socialProviders'], queryFn: () => readJson(api.social.providers.$get()) });
  useRefetchOnFocus(query);

  const configuredProviders = query.data ?? [];
  const availableProviders = configuredProviders.flatMap((provider) => {
    const client = socialSignIn[provider];
    return client ? [{ provider, client }] : [];
  });
  return { configuredProviders, availableProviders };
}
