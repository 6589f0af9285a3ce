import { describeLineup, getItem, getMatchTitle } from '@golf/core';
import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { describeError } from '../../api/errors';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { MatchViewProps } from '../scoring/match-status';
import { ShareCard } from './share-card';

const IMAGE_WIDTH_PIXELS = 1080;
const MAX_PREVIEW_WIDTH = 360;

const styles = StyleSheet.create({
  preview: { alignSelf: 'center' },
  offscreen: { position: 'absolute', top: 0, left: -2 * IMAGE_WIDTH_PIXELS, height: 0, overflow: 'hidden' },
});

/** Previews the card of each of `views`, and shares the one on show as a PNG. */
export function ShareCardSheet({ views, onClose }: { views: MatchViewProps[]; onClose(): void }): ReactNode {
  const { sharing } = useServices();
  const { width: windowWidth } = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const imageRef = useRef<View>(null);
  // Another player can remove a match while the sheet is open.
  const index = Math.min(selectedIndex, views.length - 1);
  const view = getItem(views, index);
  const { round, matchResult } = view;
  const { match } = matchResult;

  const {
    mutate: shareImage,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      // `useRenderInContext` makes iOS draw the view's layers, which does not depend on the view being on screen.
      const content = await captureRef(imageRef, { format: 'png', result: 'base64', useRenderInContext: true });
      await sharing.shareFile({
        fileName: `golf-match-${round.date}.png`,
        mimeType: 'image/png',
        content,
        encoding: 'base64',
      });
    },
  });

  return (
    <Sheet
      title="Share card"
      onClose={onClose}
      footer={<Button label="Share image" icon={Share} isBusy={isPending} onPress={shareImage} />}
    >
      <Banner message={error && describeError(error)} />
      {views.length > 1 && (
        <Row>
          <IconButton
            icon={ChevronLeft}
            label="Previous match"
            isDisabled={index === 0}
            onPress={() => setSelectedIndex(index - 1)}
          />
          <Column isFlexible>
            <Text variant="bodyStrong" isCentered aria-live="polite">
              {getMatchTitle(match)} · {index + 1} of {views.length}
            </Text>
          </Column>
          <IconButton
            icon={ChevronRight}
            label="Next match"
            isDisabled={index === views.length - 1}
            onPress={() => setSelectedIndex(index + 1)}
          />
        </Row>
      )}
      <View
        accessible
        role="img"
        aria-label={`Card: ${describeLineup(round, match)}. ${matchResult.headline}`}
        style={styles.preview}
      >
        <ShareCard view={view} width={Math.min(windowWidth - 2 * SPACING.lg, MAX_PREVIEW_WIDTH)} />
      </View>
      {/* A second copy is captured, sized so that the image has the same pixel width on every screen density. */}
      <View aria-hidden style={styles.offscreen}>
        <ShareCard ref={imageRef} view={view} width={IMAGE_WIDTH_PIXELS / PixelRatio.get()} />
      </View>
    </Sheet>
  );
}
