import { getEventMember, type CurrencySettlement, type ExpenseBook, type LedgerRow } from '@golf/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Panel, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createThemedStyles, SLANT } from '../../ui/theme';
import { formatMoney } from './format-money';
import { getMemberLabel } from './member-field';

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, backgroundColor: colors.surfaceMuted, transform: SLANT },
  bar: { position: 'absolute', top: 0, bottom: 0 },
  credit: { left: '50%', backgroundColor: colors.positive },
  debt: { right: '50%', backgroundColor: colors.danger },
  axis: { left: '50%', width: 2, marginLeft: -1, top: -2, bottom: -2, backgroundColor: colors.text },
}));

export function getSettlementTitle({ currency, convertedCurrencies }: CurrencySettlement): string {
  return convertedCurrencies.length === 0 ? currency : `${currency}, with ${convertedCurrencies.join(', ')} converted`;
}

function describeBalance(balanceMinor: number, currency: string): string {
  if (balanceMinor === 0) return 'Square';
  return `${balanceMinor > 0 ? 'Gets back' : 'Owes'} ${formatMoney(Math.abs(balanceMinor), currency)}`;
}

/** Gives the sums behind the member's balance, in each of the settlement's original currencies. */
function describeSpending(book: ExpenseBook, settlement: CurrencySettlement, memberId: string): string {
  const rows = book.ledgers
    .filter(({ currency }) => currency === settlement.currency || settlement.convertedCurrencies.includes(currency))
    .flatMap(({ currency, rows }) =>
      rows.filter((row) => row.memberId === memberId).map((row) => ({ currency, ...row })),
    );
  const describeSum = (label: string, getAmount: (row: LedgerRow) => number): string[] => {
    const amounts = rows.filter((row) => getAmount(row) > 0).map((row) => formatMoney(getAmount(row), row.currency));
    return amounts.length === 0 ? [] : [`${label} ${amounts.join(' + ')}`];
  };
  return [
    ...describeSum('Paid', (row) => row.paidMinor),
    ...describeSum('Share', (row) => row.shareMinor),
    ...describeSum('Repaid', (row) => row.repaidMinor),
    ...describeSum('Got back', (row) => -row.repaidMinor),
  ].join(' · ');
}

/** Debts extend left of the axis and credits right of it. */
export function MemberBalances({ book, settlement }: { book: ExpenseBook; settlement: CurrencySettlement }): ReactNode {
  const styles = useStyles();
  const balances = Object.entries(settlement.balances).sort(([, left], [, right]) => right - left);
  const maxMagnitude = Math.max(1, ...balances.map(([, balanceMinor]) => Math.abs(balanceMinor)));
  const title = `Balances in ${getSettlementTitle(settlement)}`;
  return (
    <Section title={title}>
      <Panel isPadded role="list" aria-label={title}>
        {balances.map(([memberId, balanceMinor]) => (
          <Column key={memberId} role="listitem" gap="xs">
            <Row>
              <Column isFlexible>
                <Text variant="bodyStrong">{getMemberLabel(getEventMember(book, memberId))}</Text>
              </Column>
              <Text variant="figure" color={balanceMinor < 0 ? 'danger' : 'positive'}>
                {describeBalance(balanceMinor, settlement.currency)}
              </Text>
            </Row>
            <View aria-hidden style={styles.track}>
              <View
                style={[
                  styles.bar,
                  balanceMinor > 0 ? styles.credit : styles.debt,
                  { width: `${(Math.abs(balanceMinor) / maxMagnitude) * 50}%` },
                ]}
              />
              <View style={[styles.bar, styles.axis]} />
            </View>
            <Text variant="caption" color="textMuted">
              {describeSpending(book, settlement, memberId)}
            </Text>
          </Column>
        ))}
      </Panel>
    </Section>
  );
}
