// ES_CONTINUOUS | ES_SYSTEM_REQUIRED lasts as long as the calling thread.
const WINDOWS_SCRIPT = [
  `$api = Add-Type -PassThru -Name Power -Namespace Roamtab -MemberDefinition '[DllImport("kernel32.dll")] public static extern uint SetThreadExecutionState(uint flags);'`,
  '[void]$api::SetThreadExecutionState(2147483649)',
  '[void][Console]::In.ReadToEnd()',
].join('\n');

export interface InhibitorCommand {
  file: string;
  args: string[];
}

/**
 * A command that prevents idle sleep until its stdin closes, so that it cannot outlive the agent.
 * Closing the lid and choosing Sleep still work.
 */
export function getSleepInhibitorCommand(): InhibitorCommand {
  switch (process.platform) {
    case 'darwin':
      return { file: 'caffeinate', args: ['-i', 'cat'] };
    case 'win32':
      return {
        file: 'powershell.exe',
        args: [
          '-NoProfile',
          '-NonInteractive',
          '-EncodedCommand',
          Buffer.from(WINDOWS_SCRIPT, 'utf16le').toString('base64'),
        ],
      };
    default:
      return {
        file: 'systemd-inhibit',
        args: ['--what=idle', '--who=Roamtab', '--why=A program is working in a tab', 'cat'],
      };
  }
}
