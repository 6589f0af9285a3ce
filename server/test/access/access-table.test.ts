import { opSchema, SOCKET_REFUSED_CODE } from '@golf/core';
import { createApp } from '../../src/http/create-app';
import { sendGuestOps } from '../support/guests';
import { sendOps } from '../support/rounds';
import { subscribeToChannel } from '../support/sockets';
import { CHANNEL_ROWS, getRowName, ROUTE_ROWS } from './access-table';
import { createEditOps } from './op-batch';
import { sendRowRequest } from './requests';
import { ACCOUNTS, EVERYONE } from './roles';
import { setUpScenario } from './scenario';

const LISTED_OUTCOMES = ['allowed', 'subscriptionRequired', 'conflict', 'invalid'];

const { server, scenario, snapshot, restoreScenario } = setUpScenario();

function getExpectedOutcomes(row) {
  const getOutcome = (role) => LISTED_OUTCOMES.find((outcome) => row[outcome]?.includes(role)) ?? 'refused';
  return Object.fromEntries(EVERYONE.map((role) => [role, getOutcome(role)]));
}

async function fetchRouteOutcome(row, role) {
  const { status, text } = await sendRowRequest(server, scenario, row, role);
  const changedTables = await snapshot.listChangedTables();
  if (changedTables.length > 0) await restoreScenario();
  if (status === 200) return 'allowed';

  const { code } = JSON.parse(text).error;
  if (changedTables.length > 0) return `${code}, and changed ${changedTables}`;
  // `unauthorized` signs the app out, so a valid session must never get it.
  const refusalCodes = ['forbidden', 'notFound', ...(ACCOUNTS.includes(role) ? [] : ['unauthorized'])];
  return refusalCodes.includes(code) ? 'refused' : code;
}

async function fetchChannelOutcome({ kind, getKey }, role) {
  const subscription = await subscribeToChannel(server, `${kind}:${getKey(scenario)}`, scenario.tokensByRole[role]);
  subscription.close();
  if (subscription.messages.length > 0) return 'allowed';
  return subscription.closeCode === SOCKET_REFUSED_CODE ? 'refused' : subscription.closeCode;
}

async function fetchOutcomes(row) {
  const fetchOutcome = row.route ? fetchRouteOutcome : fetchChannelOutcome;
  const outcomes = {};
  for (const role of EVERYONE) outcomes[role] = await fetchOutcome(row, role);
  return outcomes;
}

test('the table’s routes are exactly the server’s', () => {
  const handlers = createApp(server.services, null, undefined).routes.filter(({ path }) => !path.endsWith('*'));
  const serverRoutes = new Set(handlers.map(({ method, path }) => `${method} ${path}`));
  const tableRoutes = new Set(['GET /api/socket', ...ROUTE_ROWS.map((row) => row.route)]);
  expect([...tableRoutes].sort()).toEqual([...serverRoutes].sort());
});

test('every channel kind has a row', () => {
  const kinds = server.services.features.flatMap((feature) => Object.keys(feature.channels ?? {}));
  expect(kinds.filter((kind) => !CHANNEL_ROWS.some((row) => row.kind === kind))).toEqual([]);
});

test.each([...ROUTE_ROWS, ...CHANNEL_ROWS].map((row) => [getRowName(row), row]))('%s', async (_name, row) => {
  expect(await fetchOutcomes(row)).toEqual(getExpectedOutcomes(row));
});

describe('op types', () => {
  function listAppliedTypes(ops, { body }) {
    const appliedOps = ops.filter((_op, index) => body.outcomes[index].status === 'applied');
    return [...new Set(appliedOps.map((op) => op.type))].sort();
  }

  test('a player may send every type', async () => {
    const ops = createEditOps(scenario.round);
    const editTypes = opSchema.options.map((option) => option.shape.type.value).filter((type) => type !== 'create');
    expect(listAppliedTypes(ops, await sendOps(scenario.free, scenario.round.id, ops))).toEqual(editTypes.sort());
  });

  test('a guest may only score, pick and press', async () => {
    const { owner, round } = scenario;
    const ops = createEditOps(round);
    const matchOps = ops.filter((op) => op.type === 'putMatch').map((op) => ({ ...op, id: crypto.randomUUID() }));
    await sendOps(owner, round.id, matchOps);
    const reply = await sendGuestOps(server, round.guestToken, ops);
    expect(listAppliedTypes(ops, reply)).toEqual(['pick', 'press', 'removePress', 'score']);
  });
});
