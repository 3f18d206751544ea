import { on } from 'node:events';
import { emitKeypressEvents } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const { stdin, stdout } = process;

const createStyle = codes => text => `\x1b[${codes}m${text}\x1b[0m`;
export const bold = createStyle('1');
export const muted = createStyle('38;5;245');
export const accent = createStyle('38;5;111');
export const green = createStyle('38;5;114');
export const red = createStyle('38;5;210');

export function getColumnCount() {
  return Math.max(stdout.columns, 24);
}

export function getWidth(text) {
  return stripVTControlCharacters(text).length;
}

/** Wraps plain `text` at spaces. Lines after the first are indented by the width of `prefix`. */
export function wrapText(prefix, text, columnCount, style = line => line) {
  const width = columnCount - getWidth(prefix);
  const lines = text.match(new RegExp(`.{1,${width}}(?= |$) ?|.{1,${width}}`, 'g')) ?? [''];
  const indent = ' '.repeat(getWidth(prefix));
  return lines.map((line, index) => (index === 0 ? prefix : indent) + style(line.trimEnd()));
}

export function drawBox(lines, columnCount, style) {
  const edge = '─'.repeat(columnCount - 2);
  const pad = line => line + ' '.repeat(Math.max(0, columnCount - 4 - getWidth(line)));
  const body = lines.map(line => `${style('│')} ${pad(line)} ${style('│')}`);
  return [style(`╭${edge}╮`), ...body, style(`╰${edge}╯`)];
}

/**
 * A transcript with one changing block below it. A block is a function from the column count to
 * lines, so that everything can be wrapped again after a resize.
 */
export class Terminal {
  #blocks = [];
  #liveBlock = () => [];
  #liveLineCount = 0;

  constructor() {
    emitKeypressEvents(stdin);
    stdin.setRawMode(true);
    stdin.on('keypress', (_text, key) => {
      if (key.ctrl && (key.name === 'c' || key.name === 'd')) {
        process.exit(0);
      }
    });
    stdout.write('\x1b[?2004h\x1b[?25l');
    stdout.on('resize', () => this.#redraw());
    process.on('exit', () => {
      this.showLive(() => []);
      this.reportStatus('clear');
      stdout.write('\x1b[?2004l\x1b[?25h');
    });
  }

  /** Yields `[text, key]` for each key pressed from now on. */
  readKeys() {
    return on(stdin, 'keypress');
  }

  reportStatus(state) {
    stdout.write(`\x1b]7501;state=${state}:app=demo-ai\x1b\\`);
  }

  setTitle(title) {
    stdout.write(`\x1b]2;${title}\x1b\\`);
  }

  append(block) {
    this.#blocks.push(block);
    this.#liveBlock = () => [];
    this.#draw(this.#getEraseSequence(), [block]);
  }

  showLive(block) {
    this.#liveBlock = block;
    this.#draw(this.#getEraseSequence(), []);
  }

  #getEraseSequence() {
    return this.#liveLineCount > 0 ? `\x1b[${this.#liveLineCount}F\x1b[J` : '';
  }

  #redraw() {
    this.#draw('\x1b[H\x1b[2J\x1b[3J', this.#blocks);
  }

  #draw(eraseSequence, blocks) {
    const liveLines = this.#liveBlock(getColumnCount());
    const lines = [...blocks.flatMap(block => block(getColumnCount())), ...liveLines];
    this.#liveLineCount = liveLines.length;
    const text = lines.map(line => `${line}\n`).join('');
    stdout.write(`\x1b[?2026h${eraseSequence}${text}\x1b[?2026l`);
  }
}
