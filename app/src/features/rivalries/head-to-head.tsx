import { findPlayerSide, findUserPlayer, listRoundRivals } from '@golf/core';
import type { RivalryReply, Round, RoundRival, Side } from '@golf/core';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount, useUser } from '../../account/context';
import { describeError } from '../../api/errors';
import { Avatar } from '../../ui/avatar';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Touchable } from '../../ui/touchable';
import { countMatches, describeRecord } from './outcomes';
import { RivalryScoreboard } from './rivalry-scoreboard';
import { StrokeSuggestionPanel } from './stroke-suggestion-panel';
import { useRivalry } from './use-rivalry';

function getSubtitle(rivalry: RivalryReply | undefined, error: unknown, isPartner: boolean): string {
  if (!rivalry) return error ? describeError(error) : 'Looking up your record…';
  if (!isPartner) return 'No results yet. The rivalry starts here.';
  const { partnerRecord } = rivalry;
  return countMatches(partnerRecord) > 0
    ? `As partners: ${describeRecord(partnerRecord)}`
    : 'No results as partners yet.';
}

function RivalRecord({
  rival,
  ownSide,
  roundVersion,
}: {
  rival: RoundRival;
  ownSide?: Side;
  roundVersion?: number;
}): ReactNode {
  const { personId, name, isPartner } = rival;
  const { data: rivalry, error } = useRivalry(personId, roundVersion);
  const openRivalry = (): void => router.push(`/friend/${personId}`);

  if (!rivalry || isPartner || countMatches(rivalry.record) === 0) {
    return (
      <Panel>
        <ListRow
          title={name}
          subtitle={getSubtitle(rivalry, error, isPartner)}
          leading={<Avatar name={name} />}
          onPress={openRivalry}
        />
      </Panel>
    );
  }
  return (
    <>
      <Touchable onPress={openRivalry}>
        <RivalryScoreboard rivalry={rivalry} opponentName={name} ownSide={ownSide} />
      </Touchable>
      <StrokeSuggestionPanel suggestion={rivalry.suggestion} opponentName={name} />
    </>
  );
}

/** The user's record with each of their opponents and partners in `round`. */
export const HeadToHead = observer(function HeadToHead({ round }: { round: Round }): ReactNode {
  const { rounds } = useAccount();
  const user = useUser();
  const rivals = listRoundRivals(round, user.id);
  if (rivals.length === 0) return null;

  const playerId = findUserPlayer(round, user.id)?.id;
  const [ownSide] = round.matches.flatMap((match) => findPlayerSide(match, playerId) ?? []);
  const roundVersion = rounds.getRound(round.id).snapshot?.version;
  return (
    <Section title="Head to head">
      {rivals.map((rival) => (
        <RivalRecord key={rival.personId} rival={rival} ownSide={ownSide} roundVersion={roundVersion} />
      ))}
    </Section>
  );
});
