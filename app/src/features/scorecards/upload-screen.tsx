import { toUserCandidate } from '@golf/core';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../account/context';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { usePlayerCandidates } from '../friends/use-player-candidates';
import type { CardSide } from './read-photo';
import { ReviewSteps } from './review-steps';
import { ScanIntroduction, ScanScreen } from './scan-screen';

export function UploadScreen(): ReactNode {
  const { isPro } = useUser();
  const people = [toUserCandidate(useUser()), ...usePlayerCandidates()];
  const [sides, setSides] = useState<CardSide[] | null>(null);
  if (sides) return <ReviewSteps sides={sides} people={people} onDiscard={() => setSides(null)} />;
  if (isPro) return <ScanScreen purpose="round" onDone={setSides} onBack={goBack} />;
  return (
    <Screen
      title="Upload scorecard"
      onBack={goBack}
      footer={<Button label="Unlock with Pro" icon={Lock} onPress={() => router.push('/paywall')} />}
    >
      <ScanIntroduction purpose="round" />
    </Screen>
  );
}
