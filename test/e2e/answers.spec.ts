import { DEMO_TOOL_COMMAND } from '../../dev/stack/Agent';
import { DesktopWindow } from '../support/DesktopWindow';
import { expect, test } from '../support/fixtures';

const FIRST_QUESTION = 'Do you want to proceed?';
const SECOND_QUESTION = /make this edit/;

async function readPrompt(agent) {
  return (await agent.listTabs())[0].prompt;
}

test('one tap on the first screen answers the demo tool', async ({ phone, account, agent }) => {
  await agent.openTab([...DEMO_TOOL_COMMAND, '--fast']);
  await phone.launchSignedIn(account);
  await expect(phone.getText(FIRST_QUESTION)).toBeVisible();

  await phone.tapButton('Yes');

  await expect(phone.getText(SECOND_QUESTION)).toBeVisible();
});

test('an answer to a question that the desktop already answered is refused', async ({
  phone,
  page,
  account,
  agent,
}) => {
  // Withholding tab updates leaves the first question on the phone, as a slow link would.
  let isWithholdingUpdates = false;
  await page.routeWebSocket(/\/ws/, socket => {
    const server = socket.connectToServer();
    // Compressed messages could be neither read nor skipped here.
    socket.onMessage(message =>
      server.send(
        JSON.stringify({ ...JSON.parse(String(message)), shouldCompressMessages: undefined }),
      ),
    );
    server.onMessage(message => {
      const isTabUpdate = typeof message === 'string' && JSON.parse(message).type === 'state';
      if (!(isWithholdingUpdates && isTabUpdate)) {
        socket.send(message);
      }
    });
  });
  const tabId = await agent.openTab([...DEMO_TOOL_COMMAND, '--fast']);
  await phone.launchSignedIn(account);
  await expect(phone.getText(FIRST_QUESTION)).toBeVisible();
  isWithholdingUpdates = true;
  const desktopWindow = new DesktopWindow(agent, tabId);
  await desktopWindow.waitForOutput('proceed?');
  desktopWindow.typeText('\r');
  await expect.poll(async () => (await readPrompt(agent))?.question ?? '').toMatch(SECOND_QUESTION);
  const secondPrompt = await readPrompt(agent);

  await phone.tapButton('Yes');

  await expect(page.getByRole('alert')).toContainText('Nothing was approved');
  expect((await readPrompt(agent)).id).toBe(secondPrompt.id);
});
