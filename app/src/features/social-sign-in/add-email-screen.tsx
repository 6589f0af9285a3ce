import { useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toasts';
import { CodeScreen } from '../auth/code-screen';
import { CredentialsForm, type Credentials } from '../auth/credentials-form';

export function AddEmailScreen(): ReactNode {
  const { api } = useAccount();
  const [credentials, setCredentials] = useState<Credentials>({ email: '', password: '' });
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);

  const handleCodeSent = (sentCredentials: Credentials): void => {
    setCredentials(sentCredentials);
    setIsAwaitingCode(true);
  };
  const linkEmail = async (code: string): Promise<void> => {
    await api.social.email.$post({ json: { ...credentials, code } });
    showToast('You can now sign in with your e-mail');
    goBack();
  };

  if (isAwaitingCode)
    return (
      <CodeScreen
        email={credentials.email}
        purpose="signUp"
        onConfirm={linkEmail}
        onBack={() => setIsAwaitingCode(false)}
      />
    );
  return (
    <Screen title="Add e-mail and password" onBack={goBack}>
      <Text>With these you can sign in to this account from a browser or any phone.</Text>
      <CredentialsForm mode="signUp" defaultValues={credentials} onCodeSent={handleCodeSent} />
    </Screen>
  );
}
