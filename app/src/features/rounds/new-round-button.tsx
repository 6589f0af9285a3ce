import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';

export function NewRoundButton(): ReactNode {
  return <Button label="New round" icon={Plus} onPress={() => router.push('/round/new')} />;
}
