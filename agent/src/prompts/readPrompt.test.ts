import fc from 'fast-check';

import { Emulator } from '../emulator';
import { readPrompt } from './readPrompt';
import { getPromptKey } from './screenPrompt';
import { createScreenText } from './screenText';

const HIDE_CURSOR = '\x1b[?25l';
const formatBlue = text => `\x1b[34m${text}\x1b[0m`;
const formatInverse = text => `\x1b[7m${text}\x1b[0m`;

function readScreenPrompt(lines, { cols = 80, rows = 30, prefix = HIDE_CURSOR } = {}) {
  const emulator = new Emulator(cols, rows);
  emulator.write(prefix + lines.join('\r\n'));
  const screen = emulator.getScreen();
  const readHistory = () => emulator.getHistoryPage(0, screen.historyEndIndex).rows;
  return readPrompt(createScreenText(screen, readHistory));
}

function drawBox(lines, cols = 80) {
  const edge = '─'.repeat(cols - 2);
  return [`╭${edge}╮`, ...lines.map(line => `│ ${line.padEnd(cols - 4)} │`), `╰${edge}╯`];
}

const RULE = '─'.repeat(80);
const YES_NO_MENU = [' Do you want to proceed?', formatBlue(' ❯ 1. Yes'), '   2. No'];

describe('a numbered menu', () => {
  it('in a box has the command as its context', () => {
    const dialog = drawBox([
      'Bash command',
      '',
      '  rm -rf build',
      '',
      'Do you want to proceed?',
      '  1. Yes',
      '❯ 2. No, and tell Claude what to do differently (esc)',
    ]);

    expect(readScreenPrompt(['⏺ Shall I clean up?', ...dialog])).toMatchObject({
      question: 'Do you want to proceed?',
      contextLines: ['Bash command', '  rm -rf build'],
      options: ['Yes', 'No, and tell Claude what to do differently (esc)'],
      control: { axis: 'vertical', selectedIndex: 1 },
    });
  });

  it('below a rule has the change as its context', () => {
    const dashes = '╌'.repeat(80);
    const diff = [' 3 -let done = a ? b : c;', ' 3 +const done = isReady?'];
    const lines = ['⏺ Update(a.ts)', RULE, ' Edit file', dashes, ...diff, dashes, ...YES_NO_MENU];

    expect(readScreenPrompt([...lines, '', ' Esc to cancel · Tab to amend'])).toMatchObject({
      question: 'Do you want to proceed?',
      contextLines: ['Edit file', '3 -let done = a ? b : c;', '3 +const done = isReady?'],
    });
  });

  it('has the part of a tall dialog that scrolled off the screen as context', () => {
    const script = Array.from({ length: 50 }, (_, index) => `   step ${index}`);

    const { contextLines } = readScreenPrompt([
      RULE,
      ' Bash command',
      ...script,
      '',
      '',
      ...YES_NO_MENU,
    ]);

    expect(contextLines).toHaveLength(51);
  });

  it('marks context whose beginning cannot be read', () => {
    const dialog = drawBox(['curl example.com |', 'sh', 'Run it?', '❯ 1. Yes', '  2. No']);

    expect(
      readScreenPrompt(dialog, { rows: 5, prefix: `${HIDE_CURSOR}\x1b[?1049h` }).contextLines,
    ).toEqual(['…', 'sh']);
  });

  it('without a frame has the command between its question and its options as context', () => {
    const lines = [
      '• Is that so?',
      '',
      '',
      '  Run the following command?',
      '',
      '  $ ls a?',
      '',
      '',
    ];

    expect(readScreenPrompt([...lines, formatBlue('› 1. Yes (y)'), '  2. No (esc)'])).toMatchObject(
      {
        question: 'Run the following command?',
        contextLines: ['$ ls a?'],
      },
    );
  });

  it('keeps the descriptions of its options', () => {
    const options = [formatBlue('❯ 1. date-fns'), '     Modular', '  2. dayjs', '     Small', RULE];
    const footer = ['  3. Chat about this', '', 'Enter to select · ↑/↓ to navigate'];

    expect(
      readScreenPrompt([RULE, ' ☐ Library', '', 'Which one?', '', ...options, ...footer]),
    ).toMatchObject({
      question: 'Which one?',
      options: ['date-fns — Modular', 'dayjs — Small', 'Chat about this'],
    });
  });

  it('has a wrapped question and wrapped options joined', () => {
    const question = ['Do you want to make this edit to', 'sort.ts?'];
    const options = ['❯ 1. Yes', '  2. Yes, allow all edits during', '     this session'];

    expect(readScreenPrompt(drawBox([...question, ...options], 38), { cols: 38 })).toMatchObject({
      question: 'Do you want to make this edit to sort.ts?',
      options: ['Yes', 'Yes, allow all edits during this session'],
    });
  });

  it('may have a highlight in place of a marker', () => {
    expect(readScreenPrompt(['是否继续？', '1. 是', formatInverse('2. 否')])).toMatchObject({
      question: '是否继续？',
      options: ['是', '否'],
      control: { selectedIndex: 1 },
    });
  });

  it('may have more than nine options', () => {
    const options = Array.from({ length: 12 }, (_, index) => `${index + 1}. Model`.padStart(11));

    const lines = ['Which model?', `❯${options[0].slice(1)}`, ...options.slice(1)];

    expect(readScreenPrompt(lines).options).toHaveLength(12);
  });
});

describe('a menu without numbers', () => {
  it('is read from a pointer', () => {
    const lines = ['? Pick a framework', '  React', formatBlue('❯ Vue'), '  Svelte'];

    expect(readScreenPrompt(lines)).toMatchObject({
      question: 'Pick a framework',
      options: ['React', 'Vue', 'Svelte'],
      control: { selectedIndex: 1 },
    });
  });

  it('is read from a pointer that stands apart from its label', () => {
    const lines = [
      '? Pick one › - Use arrow-keys. Return to submit.',
      formatBlue('❯   npm'),
      '    yarn',
    ];

    expect(readScreenPrompt(lines)).toMatchObject({
      question: 'Pick one',
      options: ['npm', 'yarn'],
    });
  });

  it('stays the same prompt when its key hint disappears', () => {
    const before = readScreenPrompt(['? Pick one (Use arrow keys)', formatBlue('❯ npm'), '  yarn']);
    const after = readScreenPrompt(['? Pick one ', '  npm', formatBlue('❯ yarn')]);

    expect(getPromptKey(after)).toBe(getPromptKey(before));
  });

  it('is read from a coloured pointer before a plain label', () => {
    const lines = [
      RULE,
      ' Trust this folder?',
      ' /srv/app',
      '',
      ` ${formatBlue('❯')} No`,
      '   Yes',
    ];

    expect(readScreenPrompt([...lines, '', ' enter to confirm']).options).toEqual(['No', 'Yes']);
  });

  it('is read from a row with one highlight', () => {
    const lines = ['┃ Permission required', '┃ $ ls', `┃  Allow  ${formatInverse(' Reject ')}`];

    expect(readScreenPrompt([...lines, '┃ enter confirm'])).toMatchObject({
      options: ['Allow', 'Reject'],
      control: { axis: 'horizontal', selectedIndex: 1 },
    });
  });
});

it.each([
  ['below it', ['? Pick one', '  1) npm', '  2) yarn', '  Answer: ']],
  ['on the question', ['? Pick one ', '  1) npm', '  2) yarn\x1b[2A\x1b[12G']],
])('reads a list whose number is typed %s', (_name, lines) => {
  expect(readScreenPrompt(lines)).toMatchObject({
    question: 'Pick one',
    options: ['npm', 'yarn'],
    control: { replies: ['1', '2'] },
  });
});

it('takes the command line above a list without a heading for context, not for the question', () => {
  const commandLine = 'me@host:~$ ./deploy.sh';

  expect(readScreenPrompt([commandLine, '1) test', '2) live', 'Pick a target: '])).toMatchObject({
    question: 'Pick a target:',
    contextLines: [commandLine],
  });
});

it.each([
  [["mv: overwrite 'a.txt'? n"]],
  [['Delete the database? [y/N] y']],
  [['Delete the database?', 'me@host:~$ ./deploy.sh']],
])('does not take the earlier question in %j for that of a list', linesAbove => {
  expect(readScreenPrompt([...linesAbove, '1) test', '2) live', '#? '])).toMatchObject({
    question: '#?',
    contextLines: linesAbove,
  });
});

describe('a y/n question', () => {
  it.each([
    ['Do you want to continue? [Y/n] ', 'y'],
    ['Is this ok [y/N]: ', 'y'],
    ['Proceed ([y]/n)? ', 'y'],
    ['Overwrite? (y or n) ', 'y'],
    ['Delete? [N/y]', 'y'],
    ['Ok to proceed? (y) ', 'y'],
    ['(1/2) Stage this hunk [y,n,q,a,d,e,?]? ', 'y'],
    ['(1/2) Stage this hunk [y,n,q,a,d,j,J,g,/,e,?]? ', 'y'],
    ['zsh: sure you want to delete all 2 files in /tmp [yn]? ', 'y'],
    ['是否继续？[Y/n] ', 'y'],
    ["/bin/cp: overwrite 'a.txt'? ", 'y'],
    ["rm: 是否删除普通文件 'a.txt'？", 'y'],
    ['Are you sure you want to continue connecting (yes/no/[fingerprint])? ', 'yes'],
    ["Add file to the chat? (Y)es/(N)o/(D)on't ask again [Yes]: ", 'yes'],
  ])('%j takes %j for yes', (question, reply) => {
    expect(readScreenPrompt([question]).control.replies[0]).toBe(reply);
  });

  it('marks context that is cut', () => {
    const hunk = Array.from({ length: 20 }, (_, index) => `+line ${index}`);

    const { contextLines } = readScreenPrompt([...hunk, 'Stage this hunk [y,n,q,a,d,e,?]? ']);

    expect(contextLines).toEqual(['…', ...hunk.slice(8)]);
  });

  it('is read whole when it wraps', () => {
    const question = 'Do you really want to remove all of these packages? [Y/n]';

    expect(readScreenPrompt([`${question} `], { cols: 20 }).question).toBe(question);
  });
});

it.each([
  ['a numbered list in an answer', ['What next?', '1. Add tests', '2. Ship it']],
  ['a quoted list', ['What did it say?', '> 1. Add tests', '> 2. Ship it']],
  ['a list above a REPL', ['Which?', '1. Add tests', '2. Ship it', '>>> ']],
  [
    'a sent message that is a list',
    ['Why?', formatBlue('> 1. Add tests'), '  2. Ship it', RULE, '> '],
  ],
  [
    'a draft that is a list',
    ['Why?', RULE, '❯ 1. Add tests', '  2. Ship it', RULE, 'esc to clear'],
  ],
  [
    'a draft in a titled box',
    ['Why?', '───── Fix sort ──', `${formatBlue('❯')} one`, '  two', RULE],
  ],
  ['a menu with later output', [...YES_NO_MENU, 'Installing packages']],
  ['a menu above a busy hint', [...YES_NO_MENU, 'Working (esc to interrupt)']],
  ['a menu scrolled past its first option', ['Which?', formatBlue('❯ 4. Four'), '  5. Five']],
  ['check boxes', ['Which?', formatBlue('❯ 1. [ ] Lint'), '  2. [x] Test']],
  ['a status line', ['Compiling main.c', `build  ${formatInverse('editor')}  logs`]],
  ['a task list', ['Plan:', '● Read the code', '● Write the fix', '○ Run the tests']],
  [
    'pointer lines that may be wrapped',
    ['Which?', formatBlue(`❯ ${'word '.repeat(15)}`), '  rest'],
  ],
  ['an answered y/n question', ['Continue? [y/N] y']],
  ['a y/n question with the cursor below it', ['Continue? [y/N] ', '']],
  ['an open question after a program name', ['setup: which region? ']],
  ['a path that holds y/n', ['Copying to /tmp/y/n']],
])('finds no options in %s', (_name, lines) => {
  expect(readScreenPrompt(lines)).toBeNull();
});

it('finds no options in a list that is being typed', () => {
  expect(
    readScreenPrompt(['Why?', '', formatBlue('› 1. Add tests'), '  2. Ship it'], { prefix: '' }),
  ).toBeNull();
});

it('reads any mix of menu fragments without an error or a selection out of range', () => {
  const fragments = ['❯ ', '● ', '○ ', '│ ', '1. ', '2. ', ' ', '  ', '日本', '?', 'Yes', '[y/n] '];
  const parts = fc.constantFrom(
    ...fragments,
    formatInverse('No'),
    formatBlue('Ok'),
    '─────',
    'enter',
  );
  const line = fc.array(parts, { maxLength: 5 }).map(items => items.join(''));

  fc.assert(
    fc.property(
      fc.array(line, { maxLength: 8 }),
      fc.integer({ min: 2, max: 40 }),
      (lines, cols) => {
        const prompt = readScreenPrompt(lines, { cols, rows: 6 });
        return (
          !prompt ||
          (prompt.options.length > 1 && (prompt.control.selectedIndex ?? 0) in prompt.options)
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
