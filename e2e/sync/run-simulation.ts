/** Runs `RUNS` simulations from the seed `SEED`, then checks that the simulation catches a server without deduplication. */
import { AssertionError } from 'node:assert';
import { FAULT_STEPS } from './fault-steps';
import { checkInvariants } from './invariants';
import { PLAYER_STEPS } from './player-steps';
import { createWorld, disposeWorld, flushPhoneTasks, healWorld, startSimulationServer } from './world';

const STEPS_PER_RUN = 150;
const MAX_STEP_DURATION_MS = 60_000;
const MAX_CONTROL_RUNS = 20;

const firstSeed = Number(process.env.SEED ?? 1);
const runCount = Number(process.env.RUNS ?? 20);
if (!Number.isInteger(firstSeed) || !(runCount >= 1))
  throw new Error('SEED must be an integer and RUNS a positive integer');

async function runSimulation(server, seed) {
  const world = await createWorld(server, seed);
  const { random, phones } = world;
  try {
    for (let stepCount = 0; stepCount < STEPS_PER_RUN; stepCount++) {
      server.clock.advanceTime(random.nextInteger(1, MAX_STEP_DURATION_MS));
      const runStep = random.pickWeighted([...PLAYER_STEPS, ...FAULT_STEPS]);
      await runStep(world, random.pickItem(phones));
      await flushPhoneTasks();
    }
    await healWorld(world);
    return { opStatuses: await checkInvariants(world), violation: null };
  } catch (error) {
    if (error instanceof AssertionError) return { opStatuses: [], violation: error.message };
    throw new Error(`Seed ${seed} crashed`, { cause: error });
  } finally {
    disposeWorld(world);
  }
}

async function countFailedRuns(server) {
  const opCountsByStatus = {};
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    const { opStatuses, violation } = await runSimulation(server, seed);
    for (const status of opStatuses) opCountsByStatus[status] = (opCountsByStatus[status] ?? 0) + 1;
    if (!violation) continue;
    failureCount++;
    console.log(`Seed ${seed} failed: ${violation}`);
  }
  console.log(`Ops by outcome in ${runCount} runs:`, opCountsByStatus);
  return failureCount;
}

/** Makes the server forget every op id, and expects some seed to fail. */
async function detectsMissingDeduplication(server) {
  await server.db.raw(`
    create function discard_row() returns trigger language plpgsql as $$ begin return null; end $$;
    create trigger discard_row before insert on round_ops for each row execute function discard_row();
  `);
  for (let seed = firstSeed; seed < firstSeed + MAX_CONTROL_RUNS; seed++) {
    const { violation } = await runSimulation(server, seed);
    if (!violation) continue;
    console.log(`Without deduplication, seed ${seed} fails as expected: ${violation}`);
    return true;
  }
  console.log(`Without deduplication, none of ${MAX_CONTROL_RUNS} seeds failed`);
  return false;
}

const server = await startSimulationServer();
try {
  const failureCount = (await countFailedRuns(server)) + ((await detectsMissingDeduplication(server)) ? 0 : 1);
  console.log(`${runCount + 1 - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
} finally {
  await server.stop();
}
