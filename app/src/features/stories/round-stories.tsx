import { ApiError, getItem, getMatchTitle, scoreRound, type Round } from '@golf/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useAccount, useUser } from '../../account/context';
import { readJson } from '../../api/client';
import { describeError } from '../../api/errors';
import { useRefetchOnChange } from '../../api/use-refetch-on-change';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { Section } from '../../ui/section';
import { LoadingState, StaleDataBanner } from '../../ui/states';
import { Text } from '../../ui/text';
import type { MatchViewProps } from '../scoring/match-status';
import { listOwnMatchesFirst } from './order-matches';
import { StoryPanel } from './story-panel';
import { StoryTeaser } from './story-teaser';

interface RoundStoriesProps {
  round: Round;
  /** The version of the round on the server; 0 before the server has it. */
  version: number;
}

const STORIES_PER_PAGE = 4;

function StoryList({
  round,
  version,
  finalMatches,
}: RoundStoriesProps & { finalMatches: MatchViewProps[] }): ReactNode {
  const { api } = useAccount();
  const { isPro } = useUser();
  const [shownCount, setShownCount] = useState(STORIES_PER_PAGE);
  const queryKey = ['roundStories', round.id];
  const query = useQuery({
    queryKey,
    queryFn: () => readJson(api.stories.rounds[':id'].$get({ param: { id: round.id } })),
  });
  useRefetchOnFocus(query);
  useRefetchOnChange(queryKey, `${version}/${isPro}`);

  const { data, error, isFetching } = query;
  const items = finalMatches.flatMap(({ matchResult: { match } }) => {
    const story = data?.stories.find(({ matchId }) => matchId === match.id);
    return story ? { story, matchTitle: getMatchTitle(match) } : [];
  });
  if (items.length > 0) {
    return (
      <>
        {error ? <StaleDataBanner /> : null}
        {items.slice(0, shownCount).map((item, index) => (
          <StoryPanel key={item.story.matchId} {...item} isAbridged={index > 0} />
        ))}
        {items.length > shownCount && (
          <Button label="More stories" variant="plain" onPress={() => setShownCount(shownCount + STORIES_PER_PAGE)} />
        )}
      </>
    );
  }

  const isRefused = error instanceof ApiError && error.code === 'subscriptionRequired';
  if (isRefused || (!isPro && round.eventId === null)) return <StoryTeaser {...getItem(finalMatches, 0)} />;
  if (isFetching) return <LoadingState />;
  return (
    <Panel isPadded>
      <Text color="textMuted">
        {error && version > 0 ? describeError(error) : 'The story is written as soon as these scores have synced.'}
      </Text>
      <Button
        label="Try again"
        accessibilityLabel="Load the story again"
        variant="secondary"
        onPress={() => void query.refetch()}
      />
    </Panel>
  );
}

/** The stories of the round's final matches, the user's own first. */
export function RoundStories({ round, version }: RoundStoriesProps): ReactNode {
  const matches = listOwnMatchesFirst(round, scoreRound(round), useUser().id);
  const finalMatches = matches.filter(({ matchResult }) => matchResult.isFinal);
  if (finalMatches.length === 0) return null;
  return (
    <Section title={finalMatches.length === 1 ? 'The story' : 'The stories'}>
      <StoryList round={round} version={version} finalMatches={finalMatches} />
    </Section>
  );
}
