import type { Leaderboard } from '@golf/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CupRace } from '../standings/cup-race';
import { PlayStateTag } from '../standings/play-state-tag';
import { BoardPageView } from './board-page-view';
import { listBoardPages, listCaptions } from './pages';
import { ScaledCanvas } from './scaled-canvas';

const PAGE_INTERVAL_MS = 10_000;

interface LandscapeBoardProps {
  leaderboard: Leaderboard;
  code: string;
  /** Replaces the caption while the board cannot refresh. */
  staleMessage: string | null;
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.md },
  name: { flexGrow: 1, textTransform: 'uppercase' },
  marker: { width: 8, height: 24 },
  pageTitle: { maxWidth: '50%' },
  caption: { minHeight: 34, paddingHorizontal: SPACING.lg },
  pageMarker: { width: 10, height: 6 },
  code: { letterSpacing: 2 },
});

/** Counts the page turns since mounting. */
function usePageTurnCount(): number {
  const [turnCount, setTurnCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTurnCount((count) => count + 1), PAGE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return turnCount;
}

export function LandscapeBoard({ leaderboard, code, staleMessage }: LandscapeBoardProps): ReactNode {
  const turnCount = usePageTurnCount();
  const pages = listBoardPages(leaderboard);
  const page = pages[turnCount % pages.length];
  const captions = listCaptions(leaderboard);
  const caption = captions[turnCount % captions.length] ?? 'Points appear as soon as the first match is final.';
  return (
    <ScaledCanvas>
      <Column gap="sm" isFlexible style={styles.board}>
        <Row gap="md">
          <View style={styles.marker}>
            <SlantedFill color="accent" />
          </View>
          <Text variant="title" color="onBand" role="heading" aria-level={1} numberOfLines={1} style={styles.name}>
            {leaderboard.name}
          </Text>
          <Text
            variant="heading"
            color="onBandMuted"
            role="heading"
            aria-level={2}
            numberOfLines={1}
            style={styles.pageTitle}
          >
            {page?.title}
          </Text>
          {page?.type === 'matches' && <PlayStateTag state={page.round.state} />}
        </Row>
        {leaderboard.cup && <CupRace cup={leaderboard.cup} isWide />}
        {page && <BoardPageView page={page} leaderboard={leaderboard} />}
        <Row gap="lg">
          <Row role={staleMessage === null ? undefined : 'alert'} isFlexible style={styles.caption}>
            <SlantedFill color={staleMessage === null ? 'accent' : 'sideA'} />
            {staleMessage !== null && <Icon glyph={CloudOff} color="onSide" size={20} />}
            <Text variant="figure" color={staleMessage === null ? 'onAccent' : 'onSide'} numberOfLines={2}>
              {staleMessage ?? caption}
            </Text>
          </Row>
          {pages.length > 1 && (
            <Row aria-hidden gap="xs">
              {pages.map((otherPage, index) => (
                <View key={index} style={styles.pageMarker}>
                  <SlantedFill color={otherPage === page ? 'onBand' : 'level'} />
                </View>
              ))}
            </Row>
          )}
          <Row gap="xs">
            <Text variant="label" color="onBandMuted">
              Code
            </Text>
            <Text variant="heading" color="onBand" style={styles.code}>
              {code}
            </Text>
          </Row>
        </Row>
      </Column>
    </ScaledCanvas>
  );
}
