import type { MatchStory } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column, Panel } from '../../ui/layout';
import { Text } from '../../ui/text';

interface StoryPanelProps {
  story: MatchStory;
  matchTitle: string;
  /** Shows only the first paragraph until the reader asks for more. */
  isAbridged: boolean;
}

export function StoryHeading({ matchTitle, headline }: { matchTitle: string; headline: string }): ReactNode {
  return (
    <Column gap="xxs">
      <Text variant="label" color="textMuted">
        {matchTitle}
      </Text>
      <Text variant="title" role="heading" aria-level={3}>
        {headline}
      </Text>
    </Column>
  );
}

export function StoryPanel({ story: { headline, paragraphs }, matchTitle, isAbridged }: StoryPanelProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownParagraphs = isAbridged && !isExpanded ? paragraphs.slice(0, 1) : paragraphs;
  return (
    <Panel isPadded role="article">
      <StoryHeading matchTitle={matchTitle} headline={headline} />
      {shownParagraphs.map((paragraph, index) => (
        <Text key={paragraph} variant={index === 0 ? 'bodyStrong' : 'body'} selectable>
          {paragraph}
        </Text>
      ))}
      {shownParagraphs.length < paragraphs.length && (
        <Button
          label="Read on"
          accessibilityLabel={`Read on: ${headline}`}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Panel>
  );
}
