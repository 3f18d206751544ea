import { on } from 'node:events';
import { emitKeypressEvents, type Key } from 'node:readline';

const { stdin, stdout } = process;

const MIN_COLUMN_COUNT = 24;

/** Lines as a function of the column count, so that they can be wrapped again after a resize. */
export type Block = (columnCount: number) => string[];

/** A transcript with one changing block below it. */
export class Terminal {
  private readonly blocks: Block[] = [];
  private liveBlock: Block = () => [];
  private liveLineCount = 0;

  constructor() {
    emitKeypressEvents(stdin);
    stdin.setRawMode(true);
    stdin.on('keypress', (_text, key: Key) => {
      if (key.ctrl && (key.name === 'c' || key.name === 'd')) {
        process.exit(0);
      }
    });
    stdout.write('\x1b[H\x1b[2J\x1b[?2004h\x1b[?25l');
    stdout.on('resize', () => this.redrawScreen());
    process.on('exit', () => {
      this.showLiveBlock(() => []);
      this.reportStatus('clear');
      stdout.write('\x1b[?2004l\x1b[?25h');
    });
  }

  /** Yields each key pressed from now on. */
  readKeys(): AsyncIterable<[text: string | undefined, key: Key]> {
    return on(stdin, 'keypress') as AsyncIterable<[string | undefined, Key]>;
  }

  reportStatus(state: 'working' | 'blocked' | 'done' | 'clear'): void {
    stdout.write(`\x1b]7501;state=${state}:app=demo-ai\x1b\\`);
  }

  setTitle(title: string): void {
    stdout.write(`\x1b]2;${title}\x1b\\`);
  }

  appendBlock(block: Block): void {
    this.blocks.push(block);
    this.liveBlock = () => [];
    this.drawBlocks(this.getEraseSequence(), [block]);
  }

  showLiveBlock(block: Block): void {
    this.liveBlock = block;
    this.drawBlocks(this.getEraseSequence(), []);
  }

  private getEraseSequence(): string {
    return this.liveLineCount > 0 ? `\x1b[${this.liveLineCount}F\x1b[J` : '';
  }

  private redrawScreen(): void {
    this.drawBlocks('\x1b[H\x1b[2J\x1b[3J', this.blocks);
  }

  private drawBlocks(eraseSequence: string, blocks: Block[]): void {
    const columnCount = Math.max(stdout.columns, MIN_COLUMN_COUNT);
    const liveLines = this.liveBlock(columnCount);
    const lines = [...blocks.flatMap(block => block(columnCount)), ...liveLines];
    this.liveLineCount = liveLines.length;
    const text = lines.map(line => `${line}\n`).join('');
    stdout.write(`\x1b[?2026h${eraseSequence}${text}\x1b[?2026l`);
  }
}
