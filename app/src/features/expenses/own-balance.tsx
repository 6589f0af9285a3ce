import type { ExpenseBook } from '@golf/core';
import type { ReactNode } from 'react';
import { Column, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatMoney } from './format-money';

export function OwnBalance({ book, memberId }: { book: ExpenseBook; memberId: string }): ReactNode {
  const openBalances = book.settlements
    .map(({ currency, balances }) => ({ currency, balanceMinor: balances[memberId] ?? 0 }))
    .filter(({ balanceMinor }) => balanceMinor !== 0);
  const totals = book.ledgers.map(({ totalMinor, currency }) => formatMoney(totalMinor, currency));
  return (
    <Panel isPadded testID="own-balance" fill="bandRaised">
      <Row gap="lg" isWrapping>
        {openBalances.length === 0 && (
          <Text variant="display" color="onBand">
            You’re square
          </Text>
        )}
        {openBalances.map(({ currency, balanceMinor }) => (
          <Column key={currency} gap="xxs">
            <Text variant="label" color="accent">
              {balanceMinor > 0 ? 'You get back' : 'You owe'}
            </Text>
            <Text variant="display" color="onBand">
              {formatMoney(Math.abs(balanceMinor), currency)}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="onBandMuted">
        The group has spent {totals.join(' + ')}
      </Text>
    </Panel>
  );
}
