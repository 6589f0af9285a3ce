import type { Round, RoundResult } from '@golf/core';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../account/context';
import { Button } from '../../ui/button';
import { listOwnMatchesFirst } from '../stories/order-matches';
import { ShareCardSheet } from './share-card-sheet';

export function ShareCardButton({ round, result }: { round: Round; result: RoundResult }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const views = listOwnMatchesFirst(round, result, useUser().id);
  if (views.length === 0) return null;
  return (
    <>
      <Button label="Share card" icon={Share} isFlexible onPress={() => setIsOpen(true)} />
      {isOpen && <ShareCardSheet views={views} onClose={() => setIsOpen(false)} />}
    </>
  );
}
