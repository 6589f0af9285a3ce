import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountGate } from '../../account/account-gate';

export function AccountLayout(): ReactNode {
  return (
    <AccountGate>
      <Stack screenOptions={{ headerShown: false }} />
    </AccountGate>
  );
}
