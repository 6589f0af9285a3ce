import { getPlayerNames, joinNames, rankRoundPoints, scoreRound, type Ending, type Round } from '@golf/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { RuleChoice } from '../../ui/rule-choice';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PointsFigure } from '../result/points-table';

interface EndRoundSheetProps {
  round: Round;
  onSubmit(ending: Ending): void;
  onClose(): void;
}

/** Previews each player's points under the selected ending. */
export function EndRoundSheet({ round, onSubmit, onClose }: EndRoundSheetProps): ReactNode {
  const [ending, setEnding] = useState<Ending>('settle');
  const standings = rankRoundPoints(scoreRound({ ...round, ending }));
  return (
    <Sheet
      title="End the round here"
      onClose={onClose}
      footer={<Button label="End round" onPress={() => onSubmit(ending)} />}
    >
      {standings.length > 0 && (
        <>
          <RuleChoice
            label="Open bets"
            value={ending}
            options={[
              ['settle', 'Settle', 'Every bet and match goes to its leader as it stands.'],
              ['void', 'Void', 'Whatever is undecided pays nothing. Bets, skins and points already won stand.'],
            ]}
            onChange={setEnding}
          />
          <Section title="Points if you end now">
            {standings.map(({ playerIds, total }) => (
              <Row key={playerIds[0]} accessible>
                <Column isFlexible>
                  <Text variant="bodyStrong">{joinNames(getPlayerNames(round, playerIds))}</Text>
                </Column>
                <PointsFigure points={total} variant="heading" />
              </Row>
            ))}
          </Section>
        </>
      )}
      <Text variant="caption" color="textMuted">
        This ends it for every player. You can reopen it from the round’s menu.
      </Text>
    </Sheet>
  );
}
