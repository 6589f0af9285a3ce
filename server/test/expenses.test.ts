import { randomUUID } from 'node:crypto';
import { parse as parseCsv } from 'csv-parse/sync';
import { expensesFeature } from '../src/expenses/feature';
import { createAccount } from './support/clients';
import { addMembers, createEvent } from './support/events';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
const DOLLARS_TO_POUNDS = { targetCurrency: 'GBP', rates: [{ currency: 'USD', rate: 0.5 }] };

/** A, the organizer, has paid 90 for A, B and C. */
async function createTrip() {
  const organizer = await createAccount(server, 'A', { isPro: true });
  const member = await createAccount(server, 'B');
  const event = await addMembers(organizer, await createEvent(organizer), [member, 'C']);
  const ids = Object.fromEntries(event.members.map(({ name, id }) => [name, id]));
  const path = `/expenses/${event.id}`;
  const dinner = {
    revision: 0,
    kind: 'expense',
    payerId: ids.A,
    amountMinor: 9000,
    currency: 'GBP',
    split: { type: 'equal', memberIds: [ids.A, ids.B, ids.C] },
    note: 'Dinner',
    date: '2027-05-01',
  };
  const saveExpense = (account, overrides, id = randomUUID()) =>
    account.put(`${path}/entries/${id}`, { ...dinner, ...overrides });
  const dinnerId = randomUUID();
  await saveExpense(organizer, {}, dinnerId);
  const fetchPayments = async () => {
    const getName = (id) => Object.keys(ids).find((name) => ids[name] === id);
    return (await organizer.get(path)).body.settlements.flatMap(({ currency, payments }) =>
      payments.map(({ from, to, amountMinor }) => `${getName(from)}→${getName(to)} ${amountMinor / 100} ${currency}`),
    );
  };
  return { organizer, member, event, ids, path, dinnerId, saveExpense, fetchPayments };
}

test('check 9: A pays 90 split between A, B and C, so B and C each pay A 30', async () => {
  const { fetchPayments } = await createTrip();
  expect(await fetchPayments()).toEqual(['B→A 30 GBP', 'C→A 30 GBP']);
});

test('a member without Pro records a repayment under the organizer’s subscription', async () => {
  const { member, ids, saveExpense, fetchPayments } = await createTrip();
  await saveExpense(member, {
    kind: 'repayment',
    payerId: ids.B,
    amountMinor: 3000,
    split: { type: 'equal', memberIds: [ids.A] },
  });
  expect(await fetchPayments()).toEqual(['C→A 30 GBP']);
});

test('the organizer’s rate settles two currencies as one', async () => {
  const { organizer, ids, path, saveExpense, fetchPayments } = await createTrip();
  await saveExpense(organizer, { payerId: ids.B, currency: 'USD' });
  await organizer.put(`${path}/conversion`, { conversion: DOLLARS_TO_POUNDS });
  expect(await fetchPayments()).toEqual(['C→A 45 GBP']);
});

test('a retried create is stored once', async () => {
  const { organizer, dinnerId, saveExpense } = await createTrip();
  expect((await saveExpense(organizer, {}, dinnerId)).body.expenses).toMatchObject([{ id: dinnerId, revision: 1 }]);
});

test('of two concurrent edits, one is refused', async () => {
  const { organizer, dinnerId, saveExpense } = await createTrip();
  const replies = await Promise.all(
    [3000, 6000].map((amountMinor) => saveExpense(organizer, { revision: 1, amountMinor }, dinnerId)),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
});

test('an edit does not restore a deleted expense', async () => {
  const { organizer, path, dinnerId, saveExpense, fetchPayments } = await createTrip();
  await organizer.delete(`${path}/entries/${dinnerId}`);
  expect((await saveExpense(organizer, { revision: 1 }, dinnerId)).status).toBe(410);
  expect(await fetchPayments()).toEqual([]);
});

test('a member who left keeps their balance', async () => {
  const { member, event, ids, fetchPayments } = await createTrip();
  expect((await member.delete(`/events/${event.id}/members/${ids.B}`)).status).toBe(200);
  expect(await fetchPayments()).toContain('B→A 30 GBP');
});

test('after a lapse, expenses can be read and not changed', async () => {
  const { organizer, member, saveExpense, fetchPayments } = await createTrip();
  await server.db('users').where('id', organizer.id).update({ pro_expires_at: null });
  expect((await saveExpense(member, {})).status).toBe(402);
  expect(await fetchPayments()).toEqual(['B→A 30 GBP', 'C→A 30 GBP']);
});

test('a member cannot change another’s expense or the rates', async () => {
  const { member, path, dinnerId, saveExpense } = await createTrip();
  const replies = await Promise.all([
    saveExpense(member, { revision: 1, amountMinor: 3 }, dinnerId),
    member.delete(`${path}/entries/${dinnerId}`),
    member.put(`${path}/conversion`, { conversion: DOLLARS_TO_POUNDS }),
  ]);
  expect(replies.map((reply) => reply.status)).toEqual([403, 403, 403]);
});

test('a stranger can neither read nor add', async () => {
  const { path, saveExpense } = await createTrip();
  const stranger = await createAccount(server, 'Stranger', { isPro: true });
  const replies = await Promise.all([stranger.get(path), stranger.get(`${path}/csv`), saveExpense(stranger, {})]);
  expect(replies.map((reply) => reply.status)).toEqual([403, 403, 403]);
});

test.each([
  ['a foreign payer', () => ({ payerId: randomUUID() })],
  ['a foreign share', () => ({ split: { type: 'equal', memberIds: [randomUUID()] } })],
  ['an empty split', () => ({ split: { type: 'equal', memberIds: [] } })],
  ['a repeated share', ({ B }) => ({ split: { type: 'equal', memberIds: [B, B] } })],
  ['shares below the amount', ({ B }) => ({ split: { type: 'amounts', shares: [{ memberId: B, amountMinor: 1 }] } })],
  ['a repayment to its payer', ({ A }) => ({ kind: 'repayment', split: { type: 'equal', memberIds: [A] } })],
  ['a fractional amount', () => ({ amountMinor: 0.5 })],
  ['a huge amount', () => ({ amountMinor: 1e15 })],
  ['an unknown currency', () => ({ currency: 'ABC' })],
  ['NUL in the note', () => ({ note: 'a\u0000b' })],
])('%s is refused', async (_title, createOverrides) => {
  const { organizer, ids, saveExpense } = await createTrip();
  expect((await saveExpense(organizer, createOverrides(ids))).status).toBe(400);
});

test('an eleventh currency is refused', async () => {
  const { organizer, saveExpense } = await createTrip();
  for (const currency of 'USD EUR JPY KWD CAD AUD NZD SEK NOK'.split(' ')) await saveExpense(organizer, { currency });
  expect((await saveExpense(organizer, { currency: 'DKK' })).body.error.message).toContain('at most 10 currencies');
});

test('the CSV escapes formulas and keeps negative balances as numbers', async () => {
  const { organizer, path, dinnerId, saveExpense } = await createTrip();
  await saveExpense(organizer, { revision: 1, note: '=1+1, "café"', amountMinor: 9150 }, dinnerId);
  expect(parseCsv((await organizer.get(`${path}/csv`)).body.csv, { bom: true })).toEqual([
    ['Type', 'Date', 'Note', 'Payer', 'Amount', 'Currency', 'A', 'B', 'C'],
    ['Expense', '2027-05-01', '\'=1+1, "café"', 'A', '91.5', 'GBP', '30.5', '30.5', '30.5'],
    ['Balance', '', '', '', '', 'GBP', '61', '-30.5', '-30.5'],
    ['To pay', '', 'To A', 'B', '30.5', 'GBP', '30.5', '', ''],
    ['To pay', '', 'To A', 'C', '30.5', 'GBP', '30.5', '', ''],
  ]);
});

test('a data export holds only the expenses that involve the user', async () => {
  const { organizer, member, ids, dinnerId, saveExpense } = await createTrip();
  await saveExpense(organizer, { split: { type: 'equal', memberIds: [ids.C] } });
  expect((await expensesFeature.exportUserData(server.services, member.id)).expenses).toMatchObject([{ id: dinnerId }]);
});
