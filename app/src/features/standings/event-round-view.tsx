import { scoreRound, type PublicRound } from '@golf/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { formatDate } from '../../ui/format-date';
import { Screen } from '../../ui/screen';
import { QueryView } from '../../ui/states';
import { RoundReport } from '../result/round-report';

/** A read-only screen for one of an event's rounds. */
export function EventRoundView({ query, onBack }: { query: UseQueryResult<PublicRound>; onBack(): void }): ReactNode {
  return (
    <Screen
      overline={query.data && formatDate(query.data.date)}
      title={query.data?.courseName ?? 'Round'}
      onBack={onBack}
    >
      <QueryView query={query}>{(round) => <RoundReport round={round} result={scoreRound(round)} />}</QueryView>
    </Screen>
  );
}
