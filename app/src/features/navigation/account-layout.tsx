import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountGate } from '../../account/account-gate';
import { LockScreenSync } from '../lock-screen/lock-screen-sync';
import { NotificationSync } from '../notifications/notification-sync';
import { PurchaseSync } from '../subscriptions/purchase-sync';

export function AccountLayout(): ReactNode {
  return (
    <AccountGate>
      <Stack screenOptions={{ headerShown: false }} />
      <LockScreenSync />
      <NotificationSync />
      <PurchaseSync />
    </AccountGate>
  );
}
