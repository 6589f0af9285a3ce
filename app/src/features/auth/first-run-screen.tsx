import type { ReactNode } from 'react';
import { useSignOut } from '../../account/use-sign-out';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ProfileForm } from '../profile/profile-form';

export function FirstRunScreen(): ReactNode {
  const signOut = useSignOut();
  return (
    <Screen overline="On the tee" title="Introduce yourself">
      <ProfileForm submitLabel="Let’s play" />
      <Button label="Sign out" variant="plain" onPress={signOut} />
    </Screen>
  );
}
