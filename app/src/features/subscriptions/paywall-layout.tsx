import type { ReactNode } from 'react';
import { Hero } from '../../ui/hero';
import { Column } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { TrophyArt } from '../../ui/trophy-art';
import { PaidFeatures } from './paid-features';

/** `children` follow the list of paid features. */
export function PaywallLayout({ footer, children }: { footer: ReactNode; children?: ReactNode }): ReactNode {
  return (
    <Screen
      title="Golf Match Pro"
      hero={
        <Hero
          headline="Play for the cup"
          message="One subscription covers everyone in your events."
          art={<TrophyArt size={112} />}
        />
      }
      onBack={goBack}
      footer={footer}
    >
      <Column gap="sm">
        <PaidFeatures />
        {children}
      </Column>
    </Screen>
  );
}
