import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useUser } from '../../account/context';
import { Button } from '../../ui/button';
import { Icon, type Glyph } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { PaywallLayout } from './paywall-layout';
import { StorePaywall } from './store-paywall';
import { useEntitlements, useEntitlementStatus } from './use-entitlements';

function NoticePaywall({ icon, title, message }: { icon: Glyph; title: string; message: string }): ReactNode {
  const footer = (
    <>
      <Row gap="md">
        <Icon glyph={icon} size={28} />
        <Column gap="xxs" isFlexible>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      <Button label="Done" onPress={goBack} />
    </>
  );
  return <PaywallLayout footer={footer} />;
}

export function PaywallScreen(): ReactNode {
  const { isPro } = useUser();
  const { storeId } = useEntitlements();
  // The cached `isPro` is stale when the server has just refused a lapsed account.
  useEntitlementStatus();

  if (isPro)
    return <NoticePaywall icon={CircleCheck} title="You have Pro" message="All of this is yours, on every device." />;
  if (storeId) return <StorePaywall />;
  return (
    <NoticePaywall
      icon={Smartphone}
      title="Subscribe on your phone"
      message="Sign in to Golf Match for iPhone or Android and open Profile. Pro then works here too. New subscribers get 7 days free."
    />
  );
}
