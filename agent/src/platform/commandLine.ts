const POSIX_LITERAL_PATTERN = /^[\p{L}\p{N}_@%+:,./-][\p{L}\p{N}_@%+=:,./-]*$/u;
const POWERSHELL_LITERAL_PATTERN = /^[\p{L}\p{N}_+=:./\\-]+$/u;

/** Backslashes stay outside the quotes, because fish treats them as escapes inside. */
function quotePosixArgument(argument: string): string {
  if (POSIX_LITERAL_PATTERN.test(argument)) {
    return argument;
  }
  // With its name in quotes, `NAME=value program` would not be an assignment.
  const name = /^[a-z_]\w*=/i.exec(argument)?.[0] ?? '';
  return `${name}'${argument.slice(name.length).replace(/['\\]/g, "'\\$&'")}'`;
}

/** PowerShell also ends a string at a typographic single quote. */
function quotePowerShellArgument(argument: string): string {
  return POWERSHELL_LITERAL_PATTERN.test(argument)
    ? argument
    : `'${argument.replace(/['‘’‚‛]/g, '$&$&')}'`;
}

/** The line to type into a shell to run `args`, quoted so that each arrives unchanged. */
export function formatCommandLine(args: string[], platform = process.platform): string {
  if (platform !== 'win32') {
    return args.map(quotePosixArgument).join(' ');
  }
  const line = args.map(quotePowerShellArgument).join(' ');
  return line.startsWith("'") ? `& ${line}` : line;
}
