import { setTimeout as sleep } from 'node:timers/promises';

import type { Block, Terminal } from './terminal';
import { accent, bold, drawBox, muted, wrapText } from './text';

const SPINNER_FRAMES = [...'⠋⠙⠹⠸⠼⠴⠦⠧⠇⠏'];
const SPINNER_INTERVAL_MS = 80;
const WORD_INTERVAL_MS = 35;
const isFast = process.argv.includes('--fast');

export interface Approval {
  title: string;
  getDetailLines: Block;
  question: string;
  options: string[];
}

export async function showSpinner(
  terminal: Terminal,
  label: string,
  durationMs: number,
): Promise<void> {
  const frameCount = isFast ? 1 : durationMs / SPINNER_INTERVAL_MS;
  for (let index = 0; index < frameCount; index++) {
    const frame = SPINNER_FRAMES[index % SPINNER_FRAMES.length]!;
    terminal.showLiveBlock(() => ['', `${accent(frame)} ${muted(`${label}…`)}`]);
    await sleep(SPINNER_INTERVAL_MS);
  }
}

export async function streamAnswer(terminal: Terminal, text: string): Promise<void> {
  const createBlock =
    (shownText: string): Block =>
    columnCount => ['', ...wrapText('● ', shownText, columnCount)];
  const words = isFast ? [] : text.split(' ');
  for (let count = 1; count <= words.length; count++) {
    terminal.showLiveBlock(createBlock(words.slice(0, count).join(' ')));
    await sleep(WORD_INTERVAL_MS);
  }
  terminal.appendBlock(createBlock(text));
}

/** Resolves to the chosen index. As in real tools, a digit confirms by itself. */
export async function askApproval(
  terminal: Terminal,
  { title, getDetailLines, question, options }: Approval,
): Promise<number> {
  let selectedIndex = 0;
  const drawOption = (label: string, index: number, width: number): string[] =>
    index === selectedIndex
      ? wrapText(accent(`❯ ${index + 1}. `), label, width, accent)
      : wrapText(muted(`  ${index + 1}. `), label, width);
  const drawBlock: Block = columnCount => {
    const width = columnCount - 4;
    const lines = [
      bold(accent(title)),
      '',
      ...getDetailLines(width),
      '',
      ...wrapText('', question, width),
      ...options.flatMap((label, index) => drawOption(label, index, width)),
    ];
    return ['', ...drawBox(lines, columnCount, accent)];
  };
  terminal.showLiveBlock(drawBlock);
  terminal.reportStatus('blocked');

  for await (const [text, key] of terminal.readKeys()) {
    const step = Number(key.name === 'down') - Number(key.name === 'up');
    selectedIndex = (selectedIndex + step + options.length) % options.length;
    const indexByKeyName: Record<string, number> = {
      return: selectedIndex,
      escape: options.length - 1,
    };
    const chosenIndex = indexByKeyName[key.name ?? ''] ?? Number(text) - 1;
    if (options[chosenIndex] !== undefined) {
      terminal.reportStatus('working');
      return chosenIndex;
    }
    terminal.showLiveBlock(drawBlock);
  }
  throw new Error('The keypress events of stdin ended');
}

export async function readRequest(terminal: Terminal): Promise<string> {
  let draft = '';
  const drawBlock: Block = columnCount => [
    '',
    ...drawBox(wrapText('> ', draft, columnCount - 4), columnCount, muted),
    muted('  ctrl+c to quit'),
  ];
  terminal.showLiveBlock(drawBlock);
  terminal.reportStatus('done');

  for await (const [text, key] of terminal.readKeys()) {
    if (key.name === 'return' && !key.meta && draft.trim() !== '') {
      terminal.reportStatus('working');
      return draft.trim();
    }
    if (key.name === 'backspace') {
      draft = [...draft].slice(0, -1).join('');
    } else if (text !== undefined && !key.ctrl) {
      draft += text.replace(/\p{Cc}/gu, '');
    }
    terminal.showLiveBlock(drawBlock);
  }
  throw new Error('The keypress events of stdin ended');
}
