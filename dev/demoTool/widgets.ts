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
    terminal.showLive(() => ['', `${accent(frame)} ${muted(`${label}…`)}`]);
    await sleep(SPINNER_INTERVAL_MS);
  }
}

export async function streamAnswer(terminal: Terminal, text: string): Promise<void> {
  const createBlock =
    (shownText: string): Block =>
    columnCount => ['', ...wrapText('● ', shownText, columnCount)];
  const words = isFast ? [] : text.split(' ');
  for (let count = 1; count <= words.length; count++) {
    terminal.showLive(createBlock(words.slice(0, count).join(' ')));
    await sleep(WORD_INTERVAL_MS);
  }
  terminal.append(createBlock(text));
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
  const draw: Block = columnCount => {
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
  terminal.showLive(draw);
  terminal.reportStatus('blocked');

  for await (const [text, key] of terminal.readKeys()) {
    const step = Number(key.name === 'down') - Number(key.name === 'up');
    selectedIndex = (selectedIndex + step + options.length) % options.length;
    const choice =
      new Map([
        ['return', selectedIndex],
        ['escape', options.length - 1],
      ]).get(key.name ?? '') ?? Number(text) - 1;
    if (options[choice] !== undefined) {
      terminal.reportStatus('working');
      return choice;
    }
    terminal.showLive(draw);
  }
  throw new Error('The keypress events of stdin ended');
}

export async function readRequest(terminal: Terminal): Promise<string> {
  let draft = '';
  const draw: Block = columnCount => [
    '',
    ...drawBox(wrapText('> ', draft, columnCount - 4), columnCount, muted),
    muted('  ctrl+c to quit'),
  ];
  terminal.showLive(draw);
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
    terminal.showLive(draw);
  }
  throw new Error('The keypress events of stdin ended');
}
