import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DEMO_TOOL_COMMAND } from '../../../dev/stack/Agent';
import {
  describeWithProgram,
  getScreenText,
  sendAnswer,
  useRealTabs,
  waitForPrompt,
  waitForText,
  waitOnTab,
} from '../../../test/support/tabs/realTab';
import { formatCommandLine } from '../platform/commandLine';

const DEMO_COMMAND_LINE = formatCommandLine([...DEMO_TOOL_COMMAND, '--fast']);
const PHONE_SIZE = { cols: 36, rows: 30 };

const describeOnLinux = process.platform === 'linux' ? describe : describe.skip;
const tabs = useRealTabs();

function runScript(name, source) {
  writeFileSync(join(tabs.home, name), source);
  return tabs.openTab({ launchCommand: `${name.endsWith('.mjs') ? 'node' : 'bash'} ${name}` });
}

function runClack(call) {
  const importLine = `import * as clack from ${JSON.stringify(require.resolve('@clack/prompts'))};`;
  return runScript('ask.mjs', `${importLine} console.log('result=' + await clack.${call});`);
}

describe('a y/n question', () => {
  it('is answered when it reads a line', async () => {
    const tab = runScript(
      'ask.sh',
      'echo "2 to remove."; read -p "Continue? [Y/n] " a; echo "got=$a."',
    );
    const prompt = await waitForPrompt(tab);
    expect(prompt).toMatchObject({ question: 'Continue? [Y/n]', options: ['Yes', 'No'] });
    expect(prompt.contextLines.at(-1)).toBe('2 to remove.');

    await sendAnswer(tab, prompt, 1);

    await waitForText(tab, 'got=n.');
  });

  it('is answered when it is typed directly into the shell', async () => {
    const tab = tabs.openTab({ launchCommand: 'read -p "Sure (yes/no)? " a; echo "got=$a."' });

    await sendAnswer(tab, await waitForPrompt(tab), 0);

    await waitForText(tab, 'got=yes.');
  });

  it('is answered when it uses a line editor', async () => {
    const tab = runScript('ask.sh', 'read -e -p "Continue? [y/N] " a; echo "got=$a."');

    await sendAnswer(tab, await waitForPrompt(tab), 0);

    await waitForText(tab, 'got=y.');
  });

  it.each([
    ['at once', ''],
    ['after a silent pause', 'sleep 1;'],
  ])(
    'gets no Enter when it takes one key and the next question follows %s',
    async (_name, pause) => {
      const script = `read -n1 -p "First? [y/n] " a; ${pause} echo; read -p "Delete all? [Y/n] " b; echo deleted`;
      const tab = runScript('ask.sh', script);

      await sendAnswer(tab, await waitForPrompt(tab), 0);

      expect((await waitForPrompt(tab)).question).toBe('Delete all? [Y/n]');
      expect(getScreenText(tab)).not.toContain('deleted');
    },
  );
});

describeOnLinux('rm -i', () => {
  it('removes the file after Yes', async () => {
    writeFileSync(join(tabs.home, 'notes.txt'), 'text');
    const tab = tabs.openTab({ launchCommand: 'rm -i notes.txt' });
    const prompt = await waitForPrompt(tab);
    expect(prompt.options).toEqual(['Yes', 'No']);

    await sendAnswer(tab, prompt, 0);

    await waitOnTab(tab, () => !existsSync(join(tabs.home, 'notes.txt')));
  });
});

describeWithProgram('git')('git add -p', () => {
  it('has its first hunk staged', async () => {
    const edit = "seq 60 >f; git init -q; git add f; seq 60 | sed 's/^3$/x/;s/^50$/y/' >f";
    const tab = runScript('stage.sh', `${edit}; git add -p`);
    const prompt = await waitForPrompt(tab);
    expect(prompt.contextLines).toEqual(expect.arrayContaining(['-3', '+x']));

    await sendAnswer(tab, prompt, 0);

    await waitForText(tab, '(2/2)');
  });
});

it("answers the shell's select", async () => {
  const tab = runScript(
    'ask.sh',
    'echo "Deploy where?"; select a in staging production; do echo "got=$a."; break; done',
  );
  const prompt = await waitForPrompt(tab);
  expect(prompt).toMatchObject({ question: 'Deploy where?', options: ['staging', 'production'] });

  await sendAnswer(tab, prompt, 1);

  await waitForText(tab, 'got=production.');
});

describe('@clack/prompts', () => {
  it('has its select answered', async () => {
    const options =
      "[{value: 'npm', hint: 'default'}, {value: 'pnpm'}, {value: 'yarn', hint: 'classic'}]";
    const tab = runClack(`select({message: 'Pick a package manager', options: ${options}})`);
    const prompt = await waitForPrompt(tab);
    expect(prompt).toMatchObject({
      question: 'Pick a package manager',
      options: ['npm', 'pnpm', 'yarn'],
    });

    await sendAnswer(tab, prompt, 2);

    await waitForText(tab, 'result=yarn');
  });

  it('has its confirm answered', async () => {
    const tab = runClack("confirm({message: 'Install dependencies?'})");
    const prompt = await waitForPrompt(tab);
    expect(prompt).toMatchObject({ question: 'Install dependencies?', options: ['Yes', 'No'] });

    await sendAnswer(tab, prompt, 1);

    await waitForText(tab, 'result=false');
  });
});

describe('the demo tool', () => {
  it('asks its next question after an answer, and refuses the first id', async () => {
    const tab = tabs.openTab({ launchCommand: DEMO_COMMAND_LINE });
    const first = await waitForPrompt(tab);
    expect(first.contextLines).toContain('  npm test -- recipes');

    await sendAnswer(tab, first, 1);

    expect((await waitForPrompt(tab)).question).toBe('Do you want to make this edit?');
    await expect(sendAnswer(tab, first, 0)).rejects.toMatchObject({ code: 'prompt_changed' });
  });

  it('has whole options at the width of a phone', async () => {
    const tab = tabs.openTab({ launchCommand: DEMO_COMMAND_LINE, size: PHONE_SIZE });

    expect((await waitForPrompt(tab)).options).toEqual([
      'Yes',
      "Yes, and don't ask again for npm test",
      'No, and tell me what to do differently',
    ]);
  });

  it('takes an answer right after a resize', async () => {
    const tab = tabs.openTab({ launchCommand: DEMO_COMMAND_LINE });
    const prompt = await waitForPrompt(tab);

    tab.setPhoneSize(1, PHONE_SIZE);
    await sendAnswer(tab, prompt, 2);

    await waitForText(tab, 'Stopped.');
  });
});

describeWithProgram('less')('a pager', () => {
  it('names the tab after the first program of its pipeline has ended', async () => {
    const tab = tabs.openTab({ launchCommand: 'seq 500 | less' });

    await waitForPrompt(tab);

    expect(tab.toReport().programName).toBe('less');
  });

  it('waits without options on a file that holds a menu', async () => {
    writeFileSync(join(tabs.home, 'menu.txt'), 'Proceed?\n❯ 1. Yes\n  2. No\n');
    const tab = tabs.openTab({ launchCommand: 'less menu.txt' });

    await waitOnTab(tab, () => tab.toReport().state === 'waiting');

    expect(tab.toReport().prompt.options).toEqual([]);
  });
});

describeOnLinux('a line that looks like a prompt', () => {
  it('has no marker until a process reads the terminal', async () => {
    const tab = runScript('build.sh', "sleep 100 & echo $! >pid; printf 'Compiling: '; wait; read");
    await waitForText(tab, 'Compiling:');
    // The marker of a tab that asks later shows that the first tab's time has come too.
    await waitForPrompt(runScript('ask.sh', "sleep 0.5; read -p 'Name: '"));
    expect(tab.toReport().state).toBe('running');

    process.kill(Number(readFileSync(join(tabs.home, 'pid'), 'utf8')));

    expect((await waitForPrompt(tab)).question).toBe('Compiling:');
  });
});
