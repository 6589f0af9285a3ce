import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountGate } from '../../account/account-gate';
import { NotificationSync } from '../notifications/notification-sync';
import { PurchaseSync } from '../subscriptions/purchase-sync';

export function AccountLayout(): ReactNode {
  return (
    <AccountGate>
      <Stack screenOptions={{ headerShown: false }} />
      <NotificationSync />
      <PurchaseSync />
    </AccountGate>
  );
}
