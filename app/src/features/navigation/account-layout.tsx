import { Stack, useNavigation } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccountGate } from '../../account/account-gate';
import { LockScreenSync } from '../lock-screen/lock-screen-sync';
import { NotificationSync } from '../notifications/notification-sync';
import { PurchaseSync } from '../subscriptions/purchase-sync';

/** While the gate is closed, the router drops the nested part of the URL. A state change makes it write the whole path again. */
function UrlRestoration(): ReactNode {
  const navigation = useNavigation();
  useEffect(() => navigation.setParams(undefined), [navigation]);
  return null;
}

function renderAccountScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <AccountGate>
      {children}
      <UrlRestoration />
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
