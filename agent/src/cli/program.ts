import { Command, Option } from 'commander';

import { AGENT_VERSION } from '../version';
import { attachTab } from './commands/attach';
import { closeTabs } from './commands/close';
import { listTabs } from './commands/list';
import { runTab } from './commands/run';
import { startAgent } from './commands/start';
import { stopAgent } from './commands/stop';

const HELP_FOOTER = `
Examples:
  roamtab                          Open a shell in this folder
  roamtab run -- claude --resume   Open a tab and start a program in it
  roamtab attach                   Pick a tab, also one opened from your phone

In a tab, press Ctrl+\\ to detach or switch tabs. Closing the window leaves the
tab running.

Exit codes: 0 done, 1 failed, 2 wrong usage, 3 not running, 4 no such tab or
folder, 130 cancelled.`;

const CONFIG_HELP_FOOTER = `
Settings:
  keepAwake   Prevent idle sleep while a program is working (default: true)
  menuKey     The key that detaches or switches tabs (default: ctrl+\\)`;

function addTabCommands(program: Command): void {
  program
    .command('run')
    .description('Open a tab and start a program in it')
    .argument('[command...]', 'the program and its arguments, or one quoted command line')
    .option('-d, --detach', "print the tab's id instead of attaching")
    .option('-C, --cwd <folder>', 'open the tab in this folder')
    .passThroughOptions()
    .action(runTab);
  program
    .command('list')
    .alias('ls')
    .description('List the open tabs')
    .option('--json', 'print JSON')
    .action(listTabs);
  program
    .command('attach')
    .alias('a')
    .description('Show a tab in this window')
    .argument('[tab]', "the start of a tab's id; omit it to pick from a list")
    .action(attachTab);
  program
    .command('close')
    .description('Close tabs and end their programs')
    .argument('[tab...]', "the start of a tab's id; omit it to pick from a list")
    .action(closeTabs);
}

// The commands behind `import()` need the HTTP client, zod or the emulator, which are slow to load.

function addAccountCommands(program: Command): void {
  program
    .command('login')
    .description('Sign in, so that your phone can reach this computer')
    .addOption(new Option('--relay <url>', "the relay's address").env('ROAMTAB_RELAY_URL'))
    .addOption(
      new Option('--code', 'show a short code to enter in the app').conflicts([
        'email',
        'passwordStdin',
      ]),
    )
    .option('--email <address>', 'sign in with this e-mail address and a password')
    .option('--password-stdin', 'read the password from standard input')
    .option('--name <name>', "this computer's name in the app (default: its host name)")
    .option('--no-start', 'do not start the background process')
    .action(async options => (await import('./commands/login')).logIn(options));
  program
    .command('logout')
    .description('Sign out; tabs keep running on this computer')
    .action(async () => (await import('./commands/logout')).logOut());
  program
    .command('status')
    .description('Show the account, the connection and the number of tabs')
    .option('--json', 'print JSON')
    .action(async options => (await import('./commands/status')).printStatus(options));
}

function addProcessCommands(program: Command): void {
  program.command('start').description('Start the background process').action(startAgent);
  program
    .command('stop')
    .description('Close every tab and stop the background process')
    .option('-f, --force', 'do not ask when tabs are open')
    .action(stopAgent);
  program
    .command('daemon')
    .description('Run the background process here, for a service manager')
    .action(async () => (await import('../daemon/runDaemon')).runDaemon());
  program
    .command('config')
    .description('Show or change a setting')
    .argument('[name]', "the setting's name; omit it to list them all")
    .argument('[value]', 'its new value')
    .option('--json', 'print JSON')
    .addHelpText('after', CONFIG_HELP_FOOTER)
    .action(async (name, value, options) =>
      (await import('./commands/config')).configureSettings(name, value, options),
    );
}

export function createProgram(): Command {
  const program = new Command('roamtab')
    .description(
      'Terminal tabs that keep running, and that you can take over from your phone.\nWith no command, opens a shell tab in this folder.',
    )
    .version(AGENT_VERSION, '-V, --version', 'print the version')
    .helpOption('-h, --help', 'show this help')
    .enablePositionalOptions()
    .showHelpAfterError('Run `roamtab --help` for usage.')
    .exitOverride()
    .addHelpText('after', HELP_FOOTER);
  addTabCommands(program.commandsGroup('Tabs:'));
  addAccountCommands(program.commandsGroup('Account:'));
  addProcessCommands(program.commandsGroup('Background process:'));
  program.commandsGroup('Help:').helpCommand('help [command]', "Show a command's help");
  // Set last, so that the commands above do not inherit it.
  return program.showHelpAfterError(
    'Run `roamtab --help` for usage. To start a program in a tab: roamtab run -- PROGRAM',
  );
}

/** No arguments mean `run`. A default command would also take a mistyped one as a program to start. */
export function getUserArguments(): string[] {
  const args = process.argv.slice(2);
  return args.length > 0 ? args : ['run'];
}
