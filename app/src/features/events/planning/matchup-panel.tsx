import {
  findGenerationError,
  findOutdatedMatchupsNote,
  formatCount,
  isAwaitingStart,
  measureMatchups,
} from '@golf/core';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BandFigure } from '../../../ui/band-figure';
import { Button } from '../../../ui/button';
import { Panel, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { EventProps } from '../event-gate';
import { usePlanEditor } from './use-plan-editor';

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });

/** The figures of the whole event's matchups. `children` go under them. */
export function MatchupFiguresPanel({ event, children }: EventProps & { children?: ReactNode }): ReactNode {
  const { repeatedPartnerCount, repeatedOpponentCount, maxMeetingCount, handicapGap } = useMemo(
    () => measureMatchups(event),
    [event],
  );
  const meetingText = `Nobody faces the same opponent more than ${['once', 'twice'][maxMeetingCount - 1] ?? `${maxMeetingCount} times`}.`;
  return (
    <Panel isPadded fill="bandRaised">
      <Text variant="label" color="accent" role="heading" aria-level={2}>
        Matchups across the {event.type}
      </Text>
      {maxMeetingCount === 0 ? (
        <Text color="onBand">
          One tap fills every round, mixing partners and opponents and keeping handicaps close. You can change any of
          it.
        </Text>
      ) : (
        <>
          <Row style={styles.figures}>
            {handicapGap && <BandFigure label="Repeated partners" value={repeatedPartnerCount} />}
            <BandFigure label="Repeated opponents" value={repeatedOpponentCount} />
            {handicapGap && <BandFigure label="Average index gap" value={handicapGap.mean.toFixed(1)} />}
          </Row>
          <Text variant="caption" color="onBandMuted">
            {meetingText}
            {handicapGap && ` The widest gap is ${handicapGap.max.toFixed(1)}.`}
          </Text>
        </>
      )}
      {children}
    </Panel>
  );
}

/** Fills the rounds that have no matchups, which keeps any set by hand. With none to fill, it redoes all unstarted rounds. */
export function MatchupPanel({ event }: EventProps): ReactNode {
  const { generatePlans, isBusy } = usePlanEditor(event);
  const openPlans = event.rounds.filter(isAwaitingStart);
  const emptyPlans = openPlans.filter((plan) => plan.groups.length === 0);
  const generationError = findGenerationError(event);
  const note = generationError ?? findOutdatedMatchupsNote(event);
  if (openPlans.length === 0) return null;

  let label = 'Generate matchups';
  if (emptyPlans.length === 0) label = 'Generate again';
  else if (emptyPlans.length < openPlans.length) label = `Fill ${formatCount(emptyPlans.length, 'empty round')}`;
  const planIds = (emptyPlans.length > 0 ? emptyPlans : openPlans).map((plan) => plan.id);
  return (
    <MatchupFiguresPanel event={event}>
      {note !== null && (
        <Text variant="bodyStrong" color="accent">
          {note}
        </Text>
      )}
      {generationError === null && (
        <Button
          label={label}
          variant={emptyPlans.length === openPlans.length ? 'primary' : 'secondary'}
          icon={Shuffle}
          isBusy={isBusy}
          onPress={() => generatePlans(planIds)}
        />
      )}
    </MatchupFiguresPanel>
  );
}
