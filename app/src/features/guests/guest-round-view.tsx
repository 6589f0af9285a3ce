import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NetworkError } from '../../api/errors';
import { Button } from '../../ui/button';
import { formatDate } from '../../ui/format-date';
import { HeaderMenu } from '../../ui/header-menu';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { SPACING } from '../../ui/theme';
import { showError } from '../../ui/toasts';
import { RoundReport } from '../result/round-report';
import type { OpenRound } from '../rounds/round-gate';
import { SyncBadge } from '../rounds/sync-badge';
import { SyncNotices } from '../rounds/sync-notices';
import { ScoringView } from '../scoring/scoring-view';

interface GuestMenuProps {
  guestName: string | undefined;
  onShowResult(): void;
  onClaim(): void;
}

const styles = StyleSheet.create({ badge: { marginRight: SPACING.md } });

function GuestMenu({ guestName = 'a guest', onShowResult, onClaim }: GuestMenuProps): ReactNode {
  return (
    <HeaderMenu
      label="Guest menu"
      title={`Scoring as ${guestName}`}
      items={[
        { icon: Trophy, title: 'Matches and points', onSelect: onShowResult },
        {
          icon: UserPlus,
          title: 'Keep my results',
          subtitle: 'Sign up or sign in to claim them. It’s free.',
          onSelect: onClaim,
        },
      ]}
    />
  );
}

export function GuestRoundView({ openRound, token }: { openRound: OpenRound; token: string }): ReactNode {
  const { syncedRound, round, result } = openRound;
  const [isResultShown, setIsResultShown] = useState(result.status === 'final');
  const showResult = (): void => setIsResultShown(true);

  // Claiming ends the link, so its queue must be empty first.
  const openClaimScreen = async (): Promise<void> => {
    if (syncedRound.pendingOpCount > 0) await syncedRound.restartSync();
    if (syncedRound.pendingOpCount === 0) router.push(`/claim/${token}`);
    else showError(new NetworkError('Your scores haven’t been sent yet. Try again when you have a signal.'));
  };

  if (result.status === 'setup') {
    return (
      <Screen overline={formatDate(round.date)} title={round.courseName}>
        <EmptyState title="Not started yet" message="Keep this page open. The card appears when the round starts." />
      </Screen>
    );
  }
  if (!isResultShown) {
    const guestName = round.players.find((player) => player.id === syncedRound.myPlayerId)?.name;
    const menu = <GuestMenu guestName={guestName} onShowResult={showResult} onClaim={openClaimScreen} />;
    return <ScoringView {...openRound} menu={menu} onShowResult={showResult} />;
  }
  return (
    <Screen
      overline={formatDate(round.date)}
      title={round.courseName}
      actions={
        <View style={styles.badge}>
          <SyncBadge syncedRound={syncedRound} />
        </View>
      }
      footer={
        <Row>
          <Button label="Edit scores" variant="secondary" onPress={() => setIsResultShown(false)} />
          <Button label="Keep my results" isFlexible onPress={openClaimScreen} />
        </Row>
      }
    >
      <SyncNotices syncedRound={syncedRound} />
      <RoundReport round={round} result={result} playerId={syncedRound.myPlayerId} />
    </Screen>
  );
}
