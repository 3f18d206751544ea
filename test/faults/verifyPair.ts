import { waitUntil } from '../../dev/stack/waitUntil';
import type { Pair } from './startPair';

/** Detects a hang: several times the longest backoff, which is 30 s. */
const RECOVERY_TIMEOUT_MS = 150_000;

function throwViolation(violation: string | null): void {
  if (violation) {
    throw new Error(violation);
  }
}

async function waitForRecovery(pair: Pair, description: string, isRecovered: () => boolean) {
  const { phone, agent, screenChecker } = pair;
  await waitUntil(
    description,
    () => {
      throwViolation(phone.isSignedOut ? 'The phone was signed out' : null);
      throwViolation(/Signed out/.test(agent.process.output) ? 'The agent was signed out' : null);
      const result = isRecovered();
      throwViolation(screenChecker.violation);
      return result;
    },
    RECOVERY_TIMEOUT_MS,
  );
}

/** Rejects unless the pair recovers unaided and has kept every guarantee. No fault may be active. */
export async function verifyPair(pair: Pair): Promise<void> {
  const { program, screenChecker, user } = pair;
  await waitForRecovery(pair, `the phone to show tick ${program.tick}`, () =>
    screenChecker.hasConverged(program.tick),
  );
  // The PTY keeps its order, so all earlier input has been recorded when this text arrives.
  const lastText = user.extendDraft();
  await waitForRecovery(pair, 'the draft to be acknowledged', () => {
    void user.tapSend();
    return user.draftText === '';
  });
  await waitForRecovery(pair, `the program to receive ${lastText}`, () =>
    program.receivedInput.includes(lastText),
  );
  throwViolation(user.log.findViolation(program.receivedInput));
}
