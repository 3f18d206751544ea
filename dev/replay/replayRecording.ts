import { decodeFrame, getRowText, type Screen, type TabState } from '@roamtab/protocol';

import { FrameDecoder } from '../../src/services/screen/frameDecoder';
import { findScreenUrls } from '../../src/terminal/links/findLinks';
import { playRecording, type Playback } from './playRecording';
import type { Recording } from './recording';

/** The WebSocket header and the TLS record around each frame. */
const FRAME_OVERHEAD_BYTE_COUNT = 24;

export interface ReplayResult {
  states: { elapsedSeconds: number; state: TabState }[];
  downstreamBytes: number;
  rowTexts: string[];
  cursorRow: number;
  cursorCol: number;
  links: string[];
  prompts: { elapsedSeconds: number; question: string; options: string[] }[];
}

async function decodeLastScreen(frames: Uint8Array[]): Promise<Screen> {
  const decoder = new FrameDecoder(null);
  let screen: Screen | null = null;
  for (const bytes of frames) {
    const frame = decodeFrame(bytes);
    const decodedFrame = frame && (await decoder.decodeFrame(frame));
    screen = decodedFrame?.type === 'screen' ? decodedFrame.screen : screen;
  }
  if (!screen) {
    throw new Error(`None of the ${frames.length} frames held a screen.`);
  }
  return screen;
}

function listStates({ reports }: Playback): ReplayResult['states'] {
  return reports
    .filter(({ report }, index) => report.state !== reports[index - 1]?.report.state)
    .map(({ elapsedSeconds, report }) => ({ elapsedSeconds, state: report.state }));
}

/** Each prompt that asks a question, as last reported, at the time of its first report. */
function listPrompts({ reports }: Playback): ReplayResult['prompts'] {
  const prompts = new Map<string, ReplayResult['prompts'][number]>();
  for (const { elapsedSeconds, report } of reports) {
    if (report.prompt?.question) {
      const { id, question, options } = report.prompt;
      prompts.set(id, {
        elapsedSeconds: prompts.get(id)?.elapsedSeconds ?? elapsedSeconds,
        question,
        options,
      });
    }
  }
  return [...prompts.values()];
}

export async function replayRecording(recording: Recording): Promise<ReplayResult> {
  const playback = playRecording(recording);
  const screen = await decodeLastScreen(playback.frames);
  return {
    states: listStates(playback),
    downstreamBytes: playback.frames.reduce(
      (byteCount, frame) => byteCount + frame.length + FRAME_OVERHEAD_BYTE_COUNT,
      0,
    ),
    rowTexts: screen.rows.map(row => getRowText(row).trimEnd()),
    cursorRow: screen.cursorRow,
    cursorCol: screen.cursorCol,
    links: findScreenUrls(screen),
    prompts: listPrompts(playback),
  };
}
