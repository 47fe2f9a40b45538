import fc from 'fast-check';
import {
  answerWithHtml,
  delayRequest,
  delayResponse,
  dropRequest,
  dropResponse,
} from '../support/faultProxy';

const PHONE_COUNT = 3;
const FAULT_SCHEDULE_LENGTH = 1000;

export const NETWORK_FAULTS = {
  dropRequest,
  dropResponse,
  captivePortal: answerWithHtml(200),
  delayRequest,
  delayResponse,
};

function createWeightedChoice(weights) {
  return fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  );
}

const stepArbitrary = fc.record({
  action: createWeightedChoice({
    sendText: 56,
    editItem: 8,
    deleteItem: 5,
    pageBack: 4,
    readBoard: 6,
    toggleBoard: 5,
    loseNetwork: 1,
    restoreNetwork: 5,
    toggleForeground: 2,
    resetConnections: 3,
    killApp: 3,
    clearCaches: 1,
    stayIdle: 4,
  }),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  itemIndex: fc.nat(1000),
  pauseMs: fc.nat(12),
});

const faultArbitrary = createWeightedChoice({
  none: 85,
  dropRequest: 3,
  dropResponse: 4,
  captivePortal: 1,
  delayRequest: 3,
  delayResponse: 4,
});

/** What the users do, and which fault each successive request meets. */
export function createScenarioArbitrary(stepCount) {
  return fc.noBias(
    fc.record({
      steps: fc.array(stepArbitrary, {
        minLength: stepCount,
        maxLength: stepCount,
      }),
      faultSchedule: fc.array(faultArbitrary, {
        minLength: FAULT_SCHEDULE_LENGTH,
        maxLength: FAULT_SCHEDULE_LENGTH,
      }),
      serverKillIndex: fc.nat(stepCount - 1),
    }),
  );
}
