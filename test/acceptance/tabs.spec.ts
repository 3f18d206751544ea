import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '../support/fixtures';
import { SHELL_PROMPT } from '../support/TestStack';

test('4. a question marks its tab as waiting until Enter is pressed', async ({
  phone,
  account,
  agent,
}) => {
  // The program works on after its answer, so the marker has no reason to return.
  await writeFile(
    join(agent.workingDirectory, 'assistant.sh'),
    String.raw`printf '\033]0;Assistant\007'
read -p 'Apply the change? '
while echo working; do sleep 0.5; done`,
  );
  await agent.openTab(['bash', 'assistant.sh']);
  await phone.launchSignedIn(account);
  await expect(phone.getComputerCard()).toContainText('1 waiting');
  await expect(phone.getButton(/^Assistant/)).toContainText('Waiting for you');

  await phone.getComputerCard().click();
  await expect(phone.getButton('New tab')).toBeVisible();
  await expect(phone.getButton(/^Assistant/)).toContainText('Waiting for you');

  await phone.tapButton(/^Assistant/);
  await phone.tapButton('Enter');
  await expect(phone.getTerminalRow('working').first()).toBeAttached();

  await phone.tapButton('Back');
  await expect(phone.getButton(/^Assistant/)).toContainText('Running');
  await phone.tapButton('Back');
  await expect(phone.getComputerCard()).not.toContainText('waiting');
});

test('6. a saved directory opens a tab in its path and runs its command', async ({
  phone,
  account,
  agent,
}) => {
  const projectDirectory = join(agent.workingDirectory, 'my project');
  await mkdir(projectDirectory);
  await writeFile(join(projectDirectory, 'recipes.txt'), '');
  await phone.launchSignedIn(account);

  await phone.selectSection('Folders');
  await phone.tapButton('Add folder');
  await phone.getField('Label').fill('Recipes');
  await phone.getField('Path').fill(projectDirectory);
  await phone.getField('Command').fill('ls');
  await phone.tapButton('Save');
  await phone.tapButton(/^Recipes/);

  await expect(phone.getTerminalRow('recipes.txt')).toBeAttached();
  expect(await agent.listTabs()).toMatchObject([{ cwd: projectDirectory }]);
});

test('11. Launch cmd inserts the command without running it', async ({ phone, account, agent }) => {
  await agent.openTab(['expr 6 + 36']);
  await phone.launchSignedIn(account);
  await phone.openTab('bash');
  await expect(phone.getTerminalRow('42')).toBeAttached();
  await expect(phone.getText('Idle')).toBeVisible();

  await phone.tapButton('Launch cmd');
  await expect(phone.getTerminalRow(`${SHELL_PROMPT} expr 6 + 36`)).toHaveCount(2);

  // Had the command run, this text would start a new command line.
  await phone.runCommand(' + 1');
  await expect(phone.getTerminalRow('43')).toBeAttached();
});
