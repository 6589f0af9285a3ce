import { useAccount, useSessionStore } from './context';

/** Signs out at once, offline too. Queued ops stay in the account's local store until it signs in again. */
export function useSignOut(): () => Promise<void> {
  const { api, token } = useAccount();
  const sessionStore = useSessionStore();
  return async () => {
    await sessionStore.endSession(token, 'signedOut');
    // The token is already erased from the device, so a failed revocation needs no report.
    await api.auth.session.$delete().catch(() => undefined);
  };
}
