import { openFakeTab } from '../../../test/support/tabs/fakeTab';
import { DESKTOP_ACTIVE_MS } from './sizeArbiter';

const DESKTOP = { cols: 120, rows: 40 };
const LAPTOP = { cols: 90, rows: 30 };
const PHONE = { cols: 45, rows: 30 };
const TABLET = { cols: 70, rows: 50 };

beforeEach(() => jest.useFakeTimers());

describe('without a window', () => {
  it("a phone's size applies, within the emulator's limits", () => {
    const { tab, shell } = openFakeTab();

    tab.setPhoneSize(1, { cols: 1, rows: 1000 });

    expect(shell.size).toEqual({ cols: 2, rows: 500 });
  });

  it('a second phone takes the size by typing, not by looking', async () => {
    const { tab, shell, sendInput } = openFakeTab();
    tab.setPhoneSize(1, PHONE);
    tab.setPhoneSize(2, TABLET);
    expect(shell.size).toEqual(PHONE);

    await sendInput('a', {}, 2);

    expect(shell.size).toEqual(TABLET);
  });
});

describe('with an active window', () => {
  it('"Fit to phone" is refused with desktop_active', () => {
    const { tab, shell, attachWindow } = openFakeTab();
    attachWindow(DESKTOP);

    expect(() => tab.setPhoneSize(1, PHONE, true)).toThrow(
      expect.objectContaining({ code: 'desktop_active' }),
    );
    expect(shell.size).toEqual(DESKTOP);
  });

  it('typing on the phone does not take the size', async () => {
    const { tab, shell, sendInput, attachWindow } = openFakeTab();
    attachWindow(DESKTOP);

    tab.setPhoneSize(1, PHONE);
    await sendInput('a');

    expect(shell.size).toEqual(DESKTOP);
  });

  it('the last window to type decides', async () => {
    const { shell, attachWindow } = openFakeTab();
    const first = attachWindow(DESKTOP);
    attachWindow(LAPTOP);

    await first.writeInput('a');

    expect(shell.size).toEqual(DESKTOP);
  });

  it("the phone's size applies once the window detaches", () => {
    const { tab, shell, attachWindow } = openFakeTab();
    const window = attachWindow(DESKTOP);
    tab.setPhoneSize(1, PHONE);

    window.dispose();

    expect(shell.size).toEqual(PHONE);
  });
});

describe('with an idle window', () => {
  function openIdleTab() {
    const context = openFakeTab();
    const window = context.attachWindow(DESKTOP);
    jest.advanceTimersByTime(DESKTOP_ACTIVE_MS);
    context.tab.setPhoneSize(1, PHONE);
    return { ...context, window };
  }

  it('looking and scrolling change nothing', async () => {
    const { shell, sendInput } = openIdleTab();

    await sendInput('-1', { kind: 'scroll' });

    expect(shell.size).toEqual(DESKTOP);
  });

  it('typing on the phone takes the size', async () => {
    const { shell, sendInput } = openIdleTab();

    await sendInput('a');

    expect(shell.size).toEqual(PHONE);
  });

  it.each([
    ['a desktop keystroke', ({ window }) => window.writeInput('a'), DESKTOP],
    ['the phone leaving the tab', ({ tab }) => tab.removePhone(1), DESKTOP],
    ['the phone disconnecting', ({ registry }) => registry.removePhone(1), DESKTOP],
    ['a focus report', ({ window }) => window.writeInput('\x1b[I'), PHONE],
  ])(
    '"Fit to phone" followed by %s gives the expected size',
    async (_name, performAction, expectedSize) => {
      const context = openIdleTab();
      context.tab.setPhoneSize(1, PHONE, true);

      await performAction(context);

      expect(context.shell.size).toEqual(expectedSize);
    },
  );
});
