import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { usePublicApi, useSessionStore } from '../../account/context';
import { readJson } from '../../api/client';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceGroup, type Choice } from '../../ui/choice-group';
import { FlagArt } from '../../ui/flag-art';
import { Hero } from '../../ui/hero';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SocialSignInButtons } from '../social-sign-in/social-sign-in-buttons';
import { CodeScreen } from './code-screen';
import { CredentialsForm, type AuthMode, type Credentials } from './credentials-form';

const MODE_CHOICES: Choice<AuthMode>[] = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Create account' },
];

export const SignInScreen = observer(function SignInScreen(): ReactNode {
  const api = usePublicApi();
  const sessionStore = useSessionStore();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const [credentials, setCredentials] = useState<Credentials>({ email: '', password: '' });
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);

  const confirmCode = async (code: string): Promise<void> =>
    sessionStore.saveSession(await readJson(api.auth.confirmation.$post({ json: { ...credentials, code } })));
  if (isAwaitingCode && mode !== 'signIn')
    return (
      <CodeScreen
        email={credentials.email}
        purpose={mode}
        onConfirm={confirmCode}
        onBack={() => setIsAwaitingCode(false)}
      />
    );

  const handleCodeSent = (sentCredentials: Credentials): void => {
    setCredentials(sentCredentials);
    setIsAwaitingCode(true);
  };
  return (
    <Screen
      title="Golf Match"
      hero={
        <Hero
          headline="Who’s up?"
          message="Every game you play with friends, scored live, with or without a signal."
          art={<FlagArt size={112} isOnBand />}
        />
      }
    >
      <Column gap="lg">
        {sessionStore.wasTokenRefused && (
          <Banner message="You were signed out. Sign in again, and any scores saved on this phone will be sent." />
        )}
        <ChoiceGroup label="Account" isLabelHidden choices={MODE_CHOICES} value={mode} onChange={setMode} />
        {mode === 'resetPassword' && <Text>Choose a new password, and we’ll e-mail a code to confirm it.</Text>}
        <CredentialsForm mode={mode} defaultValues={credentials} onCodeSent={handleCodeSent} />
        {mode === 'signIn' && (
          <Button label="Forgot your password?" variant="plain" onPress={() => setMode('resetPassword')} />
        )}
        <SocialSignInButtons />
        <Button label="Follow with a code" variant="secondary" icon={Radio} onPress={() => router.push('/follow')} />
      </Column>
    </Screen>
  );
});
