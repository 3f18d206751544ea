// A scripted AI coding tool. It runs no command and changes no file. `--fast` skips the delays.
import { Terminal } from './terminal';
import { accent, bold, green, muted, red, wrapText } from './text';
import { type Approval, askApproval, readRequest, showSpinner, streamAnswer } from './widgets';

const REJECT_OPTION = 'No, and tell me what to do differently';

const COMMAND_APPROVAL: Approval = {
  title: 'Run command',
  getDetailLines: width => [
    ...wrapText('  ', 'npm test -- recipes', width, bold),
    ...wrapText('  ', 'Run the recipe tests', width, muted),
  ],
  question: 'Do you want to proceed?',
  options: ['Yes', "Yes, and don't ask again for npm test", REJECT_OPTION],
};

const EDIT_APPROVAL: Approval = {
  title: 'Edit src/recipes/sort.ts',
  getDetailLines: width => [
    ...wrapText(red('14 - '), 'return a.title < b.title ? -1 : 1;', width, red),
    ...wrapText(green('14 + '), 'return collator.compare(a.title, b.title);', width, green),
  ],
  question: 'Do you want to make this edit?',
  options: ['Yes', 'Yes, allow all edits in this session', REJECT_OPTION],
};

function showStep(terminal: Terminal, action: string, result: string): void {
  terminal.appendBlock(columnCount => [
    '',
    ...wrapText(green('● '), action, columnCount, bold),
    ...wrapText(muted('  └ '), result, columnCount, muted),
  ]);
}

async function requestApproval(terminal: Terminal, approval: Approval): Promise<boolean> {
  const isRejected = approval.options[await askApproval(terminal, approval)] === REJECT_OPTION;
  if (isRejected) {
    await streamAnswer(terminal, 'Stopped. Tell me what to do instead.');
  }
  return !isRejected;
}

async function runTask(terminal: Terminal, request: string): Promise<void> {
  terminal.appendBlock(columnCount => ['', ...wrapText(muted('> '), request, columnCount, muted)]);
  await showSpinner(terminal, 'Reading', 500);
  showStep(terminal, 'Read src/recipes/sort.ts', '42 lines');
  await streamAnswer(
    terminal,
    'Titles are compared by code point, so "Éclair" sorts after "Zucchini bread". ' +
      "A collator fixes that. I'll run the tests first, to have a baseline.",
  );
  if (!(await requestApproval(terminal, COMMAND_APPROVAL))) {
    return;
  }
  await showSpinner(terminal, 'Running', 1500);
  showStep(terminal, 'Run npm test -- recipes', 'Tests: 12 passed, 12 total');
  await streamAnswer(terminal, 'All tests pass. The fix is one line.');
  if (!(await requestApproval(terminal, EDIT_APPROVAL))) {
    return;
  }
  showStep(terminal, 'Edit src/recipes/sort.ts', '1 addition, 1 removal');
  await streamAnswer(
    terminal,
    'Done. Recipes now sort alphabetically in any language. The options are described at ' +
      'https://developer.mozilla.org/docs/Web/JavaScript/Reference/Global_Objects/Intl/Collator.',
  );
}

async function runDemo(): Promise<void> {
  process.title = 'demo-ai';
  const terminal = new Terminal();
  terminal.setTitle('Fix recipe sorting');
  terminal.reportStatus('working');
  terminal.appendBlock(() => ['', `${accent('◆')} ${bold('Demo AI')} ${muted('· scripted')}`]);

  for (let request = 'Why do some recipes sort last?'; ; request = await readRequest(terminal)) {
    await runTask(terminal, request);
  }
}

if (!process.stdin.isTTY || !process.stdout.isTTY) {
  console.error('The demo tool needs a terminal.');
  process.exit(1);
}
void runDemo();
