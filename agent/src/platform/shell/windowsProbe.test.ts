import { WindowsProbe } from './windowsProbe';

it('has a program in the foreground from Enter until the next prompt', () => {
  const probe = new WindowsProbe('pwsh');

  probe.recordInput(Buffer.from('claude\r'));
  expect(probe.getForeground().isShell).toBe(false);

  probe.recordOutput('\x1b]9;9;C:\\app\x07PS C:\\app> ');
  expect(probe.getForeground().isShell).toBe(true);
});

it('reads the directory from a report that is split over two chunks', () => {
  const probe = new WindowsProbe('pwsh');

  probe.recordOutput('done\r\n\x1b]9;9;"C:\\My ');
  probe.recordOutput('Project"\x1b\\PS> ');

  expect(probe.getDirectory()).toBe('C:\\My Project');
});

it("does not take a command's output for the prompt before it", () => {
  const probe = new WindowsProbe('pwsh');
  probe.recordOutput('\x1b]9;9;C:\\app\x07PS> ');
  probe.recordInput(Buffer.from('\r'));

  probe.recordOutput('output');

  expect(probe.getForeground().isShell).toBe(false);
});
