// Two users on three phones use one board while the network, the apps and the server fail.
// FAULT_SEED repeats a run's steps and fault schedule; the interleaving still depends on real timing.
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createBoard, createSession} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';
import {createPhone, waitUntil} from '../support/phone';
import {createScenarioArbitrary, NETWORK_FAULTS} from './arbitraries';
import {startKillableServer} from './killableServer';
import {PHONE_FAULTS, showBoard, USER_ACTIONS} from './userActions';
import {
  CONVERGENCE_TIMEOUT_MS,
  countViolations,
  expectPhoneToMatchDatabase,
  selectItemRows,
} from './verification';

const RUN_SIZES = {
  short: {
    scenarioCount: 2,
    stepCount: 250,
    minSendCount: 200,
    minFaultCount: 50,
    defaultSeed: 1,
  },
  long: {
    scenarioCount: 40,
    stepCount: 500,
    minSendCount: 10_000,
    minFaultCount: 1000,
    defaultSeed: Date.now() % 2 ** 31,
  },
};
const runSize = RUN_SIZES[process.env.MODE === 'long' ? 'long' : 'short'];
const seed = Number(process.env.FAULT_SEED ?? runSize.defaultSeed);

const server = await startKillableServer(await startTestServer());

const totals = {
  sendCount: 0,
  faultCount: 0,
  lostCount: 0,
  duplicatedCount: 0,
  reorderedCount: 0,
};

async function createActors(faultSchedule) {
  const board = await createBoard(server);
  const users = [
    board.agent,
    await createSession(server, board.agent),
    board.client,
  ];
  let requestCount = 0;

  function chooseFault() {
    const fault =
      NETWORK_FAULTS[faultSchedule[requestCount++ % faultSchedule.length]];
    totals.faultCount += fault ? 1 : 0;
    return fault;
  }

  return Promise.all(
    users.map(async (user, index) => {
      const actor = {
        name: `phone${index}`,
        phone: await createPhone(server, user),
        board,
        sends: [],
        isBoardOpen: true,
      };
      actor.phone.proxy.chooseFault = chooseFault;
      showBoard(actor);
      return actor;
    }),
  );
}

async function performSteps(actors, {steps, serverKillIndex}) {
  for (const [index, step] of steps.entries()) {
    if (index === serverKillIndex) {
      totals.faultCount += 1;
      await server.restart();
    }
    totals.faultCount += step.action in PHONE_FAULTS ? 1 : 0;
    await (PHONE_FAULTS[step.action] ?? USER_ACTIONS[step.action])(
      actors[step.phoneIndex],
      step,
    );
    await sleep(step.pauseMs);
  }
}

async function endFaults(actors) {
  for (const {phone} of actors) {
    phone.proxy.chooseFault = () => undefined;
    phone.setOnline(true);
  }
  await waitUntil(
    () => actors.every(({phone}) => phone.queue.length === 0),
    CONVERGENCE_TIMEOUT_MS,
  );
}

async function runScenario(scenario) {
  const actors = await createActors(scenario.faultSchedule);
  try {
    await performSteps(actors, scenario);
    await endFaults(actors);

    const storedItems = await selectItemRows(server, actors[0].board);
    const violations = countViolations(actors, storedItems);
    totals.sendCount += actors.flatMap(actor => actor.sends).length;
    Object.assign(totals, violations);
    expect(violations).toEqual({
      lostCount: 0,
      duplicatedCount: 0,
      reorderedCount: 0,
    });
    await Promise.all(
      actors.map(actor =>
        expectPhoneToMatchDatabase(server, actor, storedItems),
      ),
    );
  } finally {
    actors.forEach(({phone}) => phone.stop());
  }
}

test(
  'under faults each send is stored once and in order, and each phone converges on the database',
  {timeout: runSize.scenarioCount * 3 * CONVERGENCE_TIMEOUT_MS},
  async () => {
    const scenarios = fc.sample(createScenarioArbitrary(runSize.stepCount), {
      seed,
      numRuns: runSize.scenarioCount,
    });

    try {
      for (const scenario of scenarios) {
        await runScenario(scenario);
      }
    } finally {
      console.log(
        `Seed ${seed}: ${totals.sendCount} sends, ${totals.faultCount} faults, ${totals.lostCount} lost, ${totals.duplicatedCount} duplicated, ${totals.reorderedCount} reordered`,
      );
    }

    expect(totals.sendCount).toBeGreaterThanOrEqual(runSize.minSendCount);
    expect(totals.faultCount).toBeGreaterThanOrEqual(runSize.minFaultCount);
  },
);
