import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AccountGate } from '../../account/account-gate';
import { LockScreenSync } from '../lock-screen/lock-screen-sync';
import { NotificationSync } from '../notifications/notification-sync';
import { PurchaseSync } from '../subscriptions/purchase-sync';

function renderAccountScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <AccountGate>
      {children}
      <LockScreenSync />
      <NotificationSync />
      <PurchaseSync />
    </AccountGate>
  );
}

/** The gate is inside the navigator, because the router rewrites the URL of a layout whose navigator is not mounted. */
export function AccountLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} layout={renderAccountScope} />;
}
