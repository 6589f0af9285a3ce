import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { formatDate } from '../../ui/format-date';
import { Row } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { RoundGate, type OpenRound } from '../rounds/round-gate';
import { RoundMenu } from '../rounds/round-menu';
import { getRoundPath } from '../rounds/round-paths';
import { SyncBadge } from '../rounds/sync-badge';
import { SyncNotices } from '../rounds/sync-notices';
import { RoundReport } from './round-report';
import { HeadToHead } from '../rivalries/head-to-head';
import { RoundStories } from '../stories/round-stories';
import { ShareCardButton } from '../share-card/share-card-button';

function ResultView(openRound: OpenRound): ReactNode {
  const { syncedRound, round, result } = openRound;
  return (
    <Screen
      overline={formatDate(round.date)}
      title={round.courseName}
      onBack={goBack}
      actions={
        <>
          <SyncBadge syncedRound={syncedRound} />
          <RoundMenu syncedRound={syncedRound} />
        </>
      }
      footer={
        <Row>
          <Button
            label="Edit scores"
            variant="secondary"
            icon={Pencil}
            isFlexible
            onPress={() => router.replace(getRoundPath(round.id, 'live'))}
          />
          <ShareCardButton round={round} result={result} />
        </Row>
      }
    >
      <SyncNotices syncedRound={syncedRound} />
      <RoundReport round={round} result={result} playerId={syncedRound.myPlayerId}>
        <RoundStories round={round} version={syncedRound.snapshot?.version ?? 0} />
        <HeadToHead round={round} />
      </RoundReport>
    </Screen>
  );
}

export function ResultScreen(): ReactNode {
  return <RoundGate>{(openRound) => <ResultView {...openRound} />}</RoundGate>;
}
