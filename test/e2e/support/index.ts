import {test as base} from '@playwright/test';
import {LAUNCH_OPTIONS} from './browser';
import {launchPhone} from './phone';
import {startStack} from './stack';

const STACK_TIMEOUT_MS = 120_000;

export {expect} from '@playwright/test';
export {inviteNewContact, postItem} from '../../../dev/apiActions';
export * from './phone';

export const test = base.extend({
  launchOptions: [LAUNCH_OPTIONS, {scope: 'worker'}],

  // A worker's tests share one stack, so each creates its own users.
  stack: [
    // Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const stack = await startStack();
      await provideFixture(stack);
      await stack.stop();
    },
    {scope: 'worker', timeout: STACK_TIMEOUT_MS},
  ],

  /** The test fails if one of its phones has an uncaught error or a crash report. */
  async openPhone({browser, stack}, provideFixture) {
    const {email, sms, push} = stack.senders;
    [email, sms, push].forEach(outbox => outbox.messages.splice(0));
    [email, sms, push, stack.transcriber].forEach(
      fake => (fake.isFailing = false),
    );
    const errors = [];

    await provideFixture((account, options) =>
      launchPhone(
        {browser, stack, onError: error => errors.push(error)},
        account,
        options,
      ),
    );

    await Promise.all(browser.contexts().map(context => context.close()));
    if (errors.length > 0) {
      throw errors[0];
    }
  },
});
