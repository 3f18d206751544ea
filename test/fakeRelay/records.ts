import type { Computer, SavedDirectory, Tab } from '@roamtab/protocol';
import { randomUUID } from 'node:crypto';

export const COMPUTER_ID = '00000000-0000-4000-8000-0000000000c1';
export const OTHER_COMPUTER_ID = '00000000-0000-4000-8000-0000000000c2';
export const TAB_ID = '00000000-0000-4000-8000-0000000000a1';
export const OTHER_TAB_ID = '00000000-0000-4000-8000-0000000000a2';
export const PROMPT_ID = '00000000-0000-4000-8000-0000000000b1';

const TIMESTAMP = '2027-01-01T12:00:00Z';

export function createComputer(fields: Partial<Computer> = {}): Computer {
  return {
    id: COMPUTER_ID,
    name: 'Studio',
    os: 'linux',
    online: true,
    lastSeenAt: TIMESTAMP,
    agentVersion: '0.1.0',
    homeDirectory: '/home/dev',
    ...fields,
  };
}

export function createTab(fields: Partial<Tab> = {}): Tab {
  return {
    id: TAB_ID,
    computerId: COMPUTER_ID,
    title: 'bash',
    programName: 'bash',
    cwd: '/home/dev/shop',
    launchCommand: null,
    state: 'exited',
    cols: 40,
    rows: 20,
    createdAt: TIMESTAMP,
    lastActivityAt: TIMESTAMP,
    waitingSince: null,
    prompt: null,
    isMuted: false,
    ...fields,
  };
}

export function createWaitingTab(fields: Partial<Tab> = {}): Tab {
  return createTab({
    title: 'Fix the checkout test',
    state: 'waiting',
    waitingSince: TIMESTAMP,
    prompt: {
      id: PROMPT_ID,
      isQuestion: true,
      question: 'Run this command?',
      contextLines: ['npm test'],
      options: ['Yes', 'No'],
    },
    ...fields,
  });
}

export function createSavedDirectory(fields: Partial<SavedDirectory> = {}): SavedDirectory {
  return {
    id: randomUUID(),
    computerId: COMPUTER_ID,
    label: 'Shop',
    path: '~/shop',
    command: null,
    sortOrder: 0,
    ...fields,
  };
}
