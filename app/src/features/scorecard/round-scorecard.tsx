import { describeLineup, getMatchTitle, listGroupBalls, listGroupResults, listGroups } from '@golf/core';
import type { MatchResult, PublicRound, RoundResult } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { ChoiceGroup, type Choice } from '../../ui/choice-group';
import { Column } from '../../ui/layout';
import { GroupTabs } from '../rounds/group-tabs';
import { Scorecard } from './scorecard';

interface RoundScorecardProps {
  round: PublicRound;
  result: RoundResult;
  /** The player whose group and main match are shown first. */
  playerId: string | null;
}

/** Matches with the same title are told apart by their line-ups. */
function listMatchChoices(round: PublicRound, matchResults: MatchResult[]): Choice<string>[] {
  const titles = matchResults.map(({ match }) => getMatchTitle(match));
  return matchResults.map(({ match }) => {
    const title = getMatchTitle(match);
    const isUnique = titles.indexOf(title) === titles.lastIndexOf(title);
    return { value: match.id, label: isUnique ? title : `${title}: ${describeLineup(round, match)}` };
  });
}

/** One playing group's card, with the stroke dots of one of its matches. */
export function RoundScorecard({ round, result, playerId }: RoundScorecardProps): ReactNode {
  const [selectedGroup, setSelectedGroup] = useState<number>();
  const [selectedMatchId, setSelectedMatchId] = useState<string>();
  const groups = listGroups(round, playerId);
  const group = groups.find((candidate) => candidate === selectedGroup) ?? groups[0] ?? 1;
  const matchResults = listGroupResults(round, result, group, playerId);
  const matchResult = matchResults.find(({ match }) => match.id === selectedMatchId) ?? matchResults[0];
  return (
    <Column gap="sm">
      <GroupTabs groups={groups} selectedGroup={group} onSelect={setSelectedGroup} />
      {matchResults.length > 1 && (
        <ChoiceGroup
          label="Stroke dots for"
          choices={listMatchChoices(round, matchResults)}
          value={matchResult?.match.id}
          onChange={setSelectedMatchId}
        />
      )}
      <Scorecard round={round} matchResult={matchResult} balls={listGroupBalls(round, group)} />
    </Column>
  );
}
