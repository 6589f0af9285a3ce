import { errorBodySchema, SOCKET_REFUSED_CODE } from '@golf/core';
import { CHANNEL_ROWS, getRowName, ROUTE_ROWS } from '../access/access-table';
import { createRowInput, sendRequest } from '../access/requests';
import { setUpScenario } from '../access/scenario';
import { Random } from '../support/drawn-cards/random';
import { sendFirstFrame } from '../support/raw-sockets';
import { waitForJobs } from '../support/wait-until';
import { createMutator, findIds } from './mutations';

const SEED = Number(process.env.SEED ?? 1);
const REQUEST_COUNT = Number(process.env.REQUESTS ?? 1000);
const FRAME_COUNT = Math.ceil(REQUEST_COUNT / 10);
const TIMEOUT_MS = 60_000 + REQUEST_COUNT * 500;

const MAX_MESSAGE_LENGTH = 300;
const INTERNAL_TEXT_PATTERN = /\[object |\bNaN\b|TypeError|node_modules|violates|syntax error/;
/** A refusal by the server, and the protocol's codes for invalid UTF-8 and for an oversized frame. */
const EXPECTED_SOCKET_OUTCOMES = ['subscribed', SOCKET_REFUSED_CODE, 1007, 1009];

const { server, scenario, snapshot, restoreScenario } = setUpScenario();

/** Lists every row once, then rows at random. A row's chance grows with the number of its request's fields. */
function selectRows(random) {
  const weightedRows = ROUTE_ROWS.filter((row) => row.allowed.length > 0).flatMap((row) => {
    const fieldCount = JSON.stringify(createRowInput(row, scenario)).split('":').length;
    return Array(fieldCount).fill(row);
  });
  return Array.from({ length: REQUEST_COUNT }, (_, index) => ROUTE_ROWS[index] ?? random.pickItem(weightedRows));
}

function findRefusalFault({ status, text }, changedTables) {
  if (status >= 500) return `status ${status}`;
  if (changedTables.length > 0) return `a refusal changed ${changedTables}`;
  const message = errorBodySchema.safeParse(JSON.parse(text)).data?.error.message ?? '';
  const isClear = message.endsWith('.') && message.length <= MAX_MESSAGE_LENGTH && !INTERNAL_TEXT_PATTERN.test(message);
  return isClear ? null : `unclear message: ${text}`;
}

/** Checks that what a request stored breaks neither the jobs that it queued nor the views that show it. */
async function findStoredDataFault() {
  await waitForJobs(server);
  const failedJobs = await server.db('graphile_worker.jobs').whereNotNull('last_error').select('id', 'last_error');
  if (failedJobs.length > 0) {
    await server.db.raw('select graphile_worker.complete_jobs(?)', [failedJobs.map((job) => job.id)]);
    return `a job failed: ${failedJobs[0].last_error}`;
  }
  const { owner, player, event, round } = scenario;
  const paths = [
    ...[
      '/profile/export',
      '/friends',
      '/events',
      '/courses/saved',
      `/rivalries/${player.id}`,
      `/stories/rounds/${round.id}`,
    ],
    ...[`/standings/${event.id}/csv`, `/expenses/${event.id}/csv`],
  ];
  const responses = await Promise.all(paths.map((path) => owner.get(path)));
  const failedPath = paths.find((_path, index) => responses[index].status >= 500);
  return failedPath ? `GET ${failedPath} failed afterwards` : null;
}

async function checkRequest(request, token) {
  const response = await sendRequest(server, request, token);
  const changedTables = await snapshot.listChangedTables();
  const hasWritten = changedTables.length > 0;
  const fault =
    response.status === 200 ? hasWritten && (await findStoredDataFault()) : findRefusalFault(response, changedTables);
  if (hasWritten || response.status === 429) await restoreScenario();
  return { status: response.status, fault };
}

test(
  `${REQUEST_COUNT} mutated requests of seed ${SEED} are each applied whole or clearly refused`,
  async () => {
    const random = new Random(SEED);
    const { mutateRequest } = createMutator(random, findIds(scenario));
    const countsByStatus = {};
    const faults = [];
    for (const [index, row] of selectRows(random).entries()) {
      const request = mutateRequest(row.route, createRowInput(row, scenario));
      const { status, fault } = await checkRequest(request, scenario.tokensByRole[row.allowed[0] ?? 'owner']);
      countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
      if (fault)
        faults.push(
          `Request ${index}, ${getRowName(row)}: ${fault}. ${request.path} ${String(request.body).slice(0, 8000)}`,
        );
    }
    process.stdout.write(`Seed ${SEED}, responses by status: ${JSON.stringify(countsByStatus)}\n`);
    expect(faults).toEqual([]);
    expect({}.isPolluted).toBeUndefined();
  },
  TIMEOUT_MS,
);

test(
  `${FRAME_COUNT} mutated socket frames of seed ${SEED} each subscribe or are refused`,
  async () => {
    const random = new Random(SEED);
    const { mutateFrame } = createMutator(random, findIds(scenario));
    const faults = [];
    for (let index = 0; index < FRAME_COUNT; index++) {
      const { kind, getKey } = CHANNEL_ROWS[index % CHANNEL_ROWS.length];
      const frame = mutateFrame(kind, getKey(scenario), scenario.owner.token);
      const outcome = await sendFirstFrame(server, frame, { binary: random.getBoolean(0.1) });
      if (!EXPECTED_SOCKET_OUTCOMES.includes(outcome)) faults.push(`Frame ${index}: close code ${outcome}. ${frame}`);
    }
    expect(faults).toEqual([]);
  },
  TIMEOUT_MS,
);
