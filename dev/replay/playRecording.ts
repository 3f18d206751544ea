import { randomUUID } from 'node:crypto';

import { decodeFrame, type TabReport } from '@roamtab/protocol';
import { install, type Clock } from '@sinonjs/fake-timers';

import { ScreenStream } from '../../agent/src/streams';
import { Tab } from '../../agent/src/tabs/tab';
import { FakeShell } from './fakeShell';
import type { ForegroundSample, RecordedEvent, Recording } from './recording';

const PEER_ID = 1;
/** Lets the tab notice the last event. */
const SETTLE_MS = 250;

export interface Playback {
  /** The tab's reports, beginning with its first. */
  reports: { elapsedSeconds: number; report: TabReport }[];
  /** What a phone that shows the tab throughout would receive. */
  frames: Uint8Array[];
}

function applySample(shell: FakeShell, sample: ForegroundSample): void {
  if (sample.isShellForeground) {
    shell.returnToShell();
  } else if (shell.foreground.isShell) {
    shell.startProgram(sample.processName);
  } else {
    shell.foreground = { ...shell.foreground, name: sample.processName };
  }
}

function applyEvent(tab: Tab, shell: FakeShell, event: RecordedEvent): void {
  if (event.type === 'resize') {
    tab.setPhoneSize(PEER_ID, event.size);
  } else if (event.type === 'input') {
    void tab.writeFromPhone(PEER_ID, { type: 'input', tabId: tab.id, data: event.data });
  } else {
    shell.emitOutput(event.data);
  }
}

/** Opens the stream of a phone on an ideal link, which acknowledges each frame at once. */
function collectFrames(tab: Tab): Uint8Array[] {
  const frames: Uint8Array[] = [];
  const stream = new ScreenStream({
    publisher: tab.publisher,
    streamId: 0,
    onTabClosed: () => {},
    sendFrame: frame => {
      frames.push(frame);
      setTimeout(() => stream.acknowledgeFrames(decodeFrame(frame)?.frameIndex ?? 0), 0);
    },
  });
  stream.openStream();
  return frames;
}

function playWithClock(recording: Recording, clock: Clock): Playback {
  const { size, events, foregroundSamples, durationSeconds } = recording;
  const shell = new FakeShell();
  // Without samples, the recording is taken to be of one program.
  applySample(
    shell,
    foregroundSamples[0] ?? { seconds: 0, isShellForeground: false, processName: 'program' },
  );
  for (const sample of foregroundSamples) {
    setTimeout(() => applySample(shell, sample), sample.seconds * 1000);
  }
  const tab = new Tab(shell, { id: randomUUID(), cwd: '/', launchCommand: null, size });
  const reports = [{ elapsedSeconds: 0, report: tab.toReport() }];
  tab.on('report', report => reports.push({ elapsedSeconds: clock.now / 1000, report }));
  const frames = collectFrames(tab);

  for (const event of events) {
    clock.tick(Math.round(event.seconds * 1000) - clock.now);
    applyEvent(tab, shell, event);
  }
  clock.tick(Math.round(durationSeconds * 1000) + SETTLE_MS - clock.now);
  tab.closeTab();
  return { reports, frames };
}

/** Plays a recording through a real `Tab`, in virtual time. */
export function playRecording(recording: Recording): Playback {
  const clock = install({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] });
  try {
    return playWithClock(recording, clock);
  } finally {
    clock.uninstall();
  }
}
