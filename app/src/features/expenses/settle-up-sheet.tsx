import { formatCount, getEventMember, type ExpenseBook, type Payment } from '@golf/core';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { formatMoney } from './format-money';
import { getSettlementTitle } from './member-balances';

interface SettleUpSheetProps {
  book: ExpenseBook;
  /** The viewer, whose payments come first. */
  memberId: string;
  onRecordPayment(payment: Payment, currency: string): void;
  onClose(): void;
  /** Buttons under the payments. */
  children: ReactNode;
}

export function SettleUpSheet({ book, memberId, onRecordPayment, onClose, children }: SettleUpSheetProps): ReactNode {
  const openSettlements = book.settlements.filter(({ payments }) => payments.length > 0);
  const isOwnPayment = ({ from, to }: Payment): boolean => from === memberId || to === memberId;
  const renderPayment = (payment: Payment, currency: string): ReactNode => {
    const parties = `${getEventMember(book, payment.from).name} pays ${getEventMember(book, payment.to).name}`;
    const amount = formatMoney(payment.amountMinor, currency);
    return (
      <Row key={`${payment.from}:${payment.to}`} role="listitem" aria-label={`${parties} ${amount}`}>
        <Column gap="xxs" isFlexible>
          <Text>{parties}</Text>
          <Row isWrapping>
            <Text variant="title">{amount}</Text>
            {isOwnPayment(payment) && <Tag label={payment.from === memberId ? 'You pay' : 'You get'} tone="band" />}
          </Row>
        </Column>
        <Button
          label="Mark paid"
          accessibilityLabel={`Mark paid: ${parties} ${amount}`}
          variant="secondary"
          onPress={() => onRecordPayment(payment, currency)}
        />
      </Row>
    );
  };
  return (
    <Sheet title="Settle up" footer={children} onClose={onClose}>
      {openSettlements.length === 0 && <EmptyState title="All square" message="Nobody owes anything." />}
      {openSettlements.map((settlement) => (
        <Section key={settlement.currency} title={`In ${getSettlementTitle(settlement)}`}>
          <Text variant="caption" color="textMuted">
            {formatCount(settlement.payments.length, 'payment')}
            {settlement.isFewest && ', the fewest possible'}
          </Text>
          <Column role="list">
            {[...settlement.payments]
              .sort((left, right) => Number(isOwnPayment(right)) - Number(isOwnPayment(left)))
              .map((payment) => renderPayment(payment, settlement.currency))}
          </Column>
        </Section>
      ))}
      {book.conversion?.rates.map(({ currency, rate }) => (
        <Text key={currency} variant="caption" color="textMuted">
          1 {currency} = {rate} {book.conversion?.targetCurrency}
        </Text>
      ))}
    </Sheet>
  );
}
