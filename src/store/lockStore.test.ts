import { FakeBiometrics } from '../../dev/fakes/FakeBiometrics';
import { FakeLifecycle } from '../../dev/fakes/FakeLifecycle';
import { createLockStore } from './lockStore';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function startLock({ isLockEnabled = true, phase = 'active', ...biometricFields } = {}) {
  const biometrics = Object.assign(new FakeBiometrics(), biometricFields);
  const lifecycle = new FakeLifecycle();
  lifecycle.setPhase(phase);
  const store = createLockStore({
    biometrics,
    lifecycle,
    isLockEnabled: () => isLockEnabled,
    getPrompt: () => ({ title: 'Unlock', cancelLabel: 'Cancel' }),
  });
  store.getState().watchLifecycle();
  await flushPromises();

  async function setPhase(nextPhase) {
    lifecycle.setPhase(nextPhase);
    await flushPromises();
  }

  async function leaveForeground(durationMs, phaseWhileAway = 'background') {
    await setPhase(phaseWhileAway);
    lifecycle.advanceClock(durationMs);
    await setPhase('active');
  }

  return { biometrics, lifecycle, getState: store.getState, setPhase, leaveForeground };
}

describe('at launch', () => {
  test('the biometric unlocks', async () => {
    const { biometrics, getState } = await startLock();
    expect(biometrics.prompts).toEqual([{ kind: 'biometric', title: 'Unlock' }]);
    expect(getState().isLocked).toBe(false);
  });

  test('the passcode is asked for if no biometric is enrolled', async () => {
    const { biometrics } = await startLock({ method: 'passcode' });
    expect(biometrics.prompts).toMatchObject([{ kind: 'passcode' }]);
  });

  test.each(['failure', 'error'])("a prompt's %s leaves the app locked", async result => {
    const { getState } = await startLock({ result });
    expect(getState()).toMatchObject({ isLocked: true, hasFailed: true });
  });

  test('an error in reading the method leaves the app locked', async () => {
    const { getState } = await startLock({
      getMethod: () => Promise.reject(new Error('No sensor')),
    });
    expect(getState().isLocked).toBe(true);
  });

  test('a device that cannot authenticate is not locked out', async () => {
    const { getState } = await startLock({ method: null });
    expect(getState().isLocked).toBe(false);
  });

  test('the prompt waits for the foreground', async () => {
    const { biometrics, setPhase } = await startLock({ phase: 'background' });
    expect(biometrics.prompts).toHaveLength(0);
    await setPhase('active');
    expect(biometrics.prompts).toHaveLength(1);
  });

  test('a cancelled prompt does not repeat when its own phase change ends', async () => {
    const { biometrics, setPhase } = await startLock({ result: 'pending' });
    await setPhase('inactive');
    biometrics.answerPrompt(false);
    await setPhase('active');
    expect(biometrics.prompts).toHaveLength(1);
  });

  test.each(['before', 'after'])(
    'a slow passcode entry that succeeds %s the return stays unlocked',
    async order => {
      const { biometrics, lifecycle, getState, setPhase } = await startLock({ result: 'pending' });
      await setPhase('background');
      lifecycle.advanceClock(60_000);
      const steps = [() => biometrics.answerPrompt(true), () => setPhase('active')];
      for (const step of order === 'before' ? steps : steps.reverse()) {
        step();
        await flushPromises();
      }
      expect(getState().isLocked).toBe(false);
      expect(biometrics.prompts).toHaveLength(1);
    },
  );
});

describe('on return', () => {
  test.each([
    [30_000, false],
    [30_001, true],
    [-1, true],
  ])('after %d ms in the background, isLocked is %s', async (durationMs, expected) => {
    const { biometrics, getState, leaveForeground } = await startLock();
    biometrics.result = 'pending';
    await leaveForeground(durationMs);
    expect(getState().isLocked).toBe(expected);
  });

  test('time under a system dialog does not count', async () => {
    const { biometrics, leaveForeground } = await startLock();
    await leaveForeground(60_000, 'inactive');
    expect(biometrics.prompts).toHaveLength(1);
  });

  test('an unreadable clock locks', async () => {
    const { biometrics, lifecycle, getState, leaveForeground } = await startLock();
    biometrics.result = 'pending';
    lifecycle.getElapsedMs = () => Promise.reject(new Error('No clock'));
    await leaveForeground(0);
    expect(getState().isLocked).toBe(true);
  });

  test('the cover stays until the time in the background is known', async () => {
    const { lifecycle, getState, setPhase } = await startLock();
    await setPhase('background');
    lifecycle.getElapsedMs = () => new Promise(() => {});
    await setPhase('active');
    expect(getState().isCovered).toBe(true);
  });

  test('a disabled lock never prompts', async () => {
    const { biometrics, leaveForeground } = await startLock({ isLockEnabled: false });
    await leaveForeground(60_000);
    expect(biometrics.prompts).toEqual([]);
  });
});
