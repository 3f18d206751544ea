import { getPaletteColor, parseHexColor, TEXT_COLORS } from '@roamtab/protocol';
import type { IFunctionIdentifier, Terminal } from '@xterm/headless';
import type { ModeTracker } from './modeTracker';

/** Colours as 0xRRGGBB. */
export interface TerminalColors {
  readonly foreground: number;
  readonly background: number;
}

const APP_COLORS: TerminalColors = {
  foreground: parseHexColor(TEXT_COLORS.foreground),
  background: parseHexColor(TEXT_COLORS.background),
};

/** Viewers have cells of different sizes, so pixel reports use a typical one. */
const CELL_WIDTH_PX = 8;
const CELL_HEIGHT_PX = 16;

const ST = '\x1b\\';
const STATUS_CAPABILITIES =
  '?:states=idle,working,done,blocked,error:kinds=permission,question,auth';

function formatColor(color: number): string {
  const channels = color.toString(16).padStart(6, '0').match(/../g)!;
  return `rgb:${channels.map(channel => channel + channel).join('/')}`;
}

/**
 * Answers queries while they are parsed, so replies keep the order of the queries. xterm itself
 * answers DA1, DA2, DSR, CPR, DECRQM, DECRQSS and the size in characters.
 */
export class QueryResponder {
  colors = APP_COLORS;

  constructor(
    private readonly terminal: Terminal,
    modeTracker: ModeTracker,
    private readonly sendReply: (reply: string) => void,
  ) {
    terminal.onData(sendReply);
    this.answerCsi({ prefix: '?', final: 'u' }, 0, () => `[?${modeTracker.getModes().kittyFlags}u`);
    this.answerCsi(
      { prefix: '?', final: 'm' },
      4,
      () => `[>4;${modeTracker.modifyOtherKeysLevel}m`,
    );
    this.answerCsi({ prefix: '>', final: 'q' }, 0, () => `P>|Roamtab${ST}`);
    this.answerCsi({ prefix: '=', final: 'c' }, 0, () => `P!|00000000${ST}`);
    this.answerCsi({ final: 't' }, 16, () => `[6;${CELL_HEIGHT_PX};${CELL_WIDTH_PX}t`);
    this.answerCsi(
      { final: 't' },
      14,
      () => `[4;${terminal.rows * CELL_HEIGHT_PX};${terminal.cols * CELL_WIDTH_PX}t`,
    );
    // XTGETTCAP: no capability is known.
    terminal.parser.registerDcsHandler({ intermediates: '+', final: 'q' }, () => {
      sendReply(`\x1bP0+r${ST}`);
      return true;
    });
    this.answerOsc(4, data => this.getPaletteReplies(data));
    for (const code of [10, 11, 12]) {
      this.answerOsc(code, data => this.getSpecialColorReplies(code, data));
    }
    // The clipboard reads as empty.
    this.answerOsc(52, data => (/^\w*;\?$/.test(data) ? [`52;${data.slice(0, -1)}`] : []));
    this.answerOsc(7501, data => (data.startsWith('?') ? [`7501;${STATUS_CAPABILITIES}`] : []));
  }

  private answerCsi(id: IFunctionIdentifier, firstParam: number, getReply: () => string): void {
    this.terminal.parser.registerCsiHandler(id, params => {
      const isMatch = (params[0] ?? 0) === firstParam;
      if (isMatch) {
        this.sendReply(`\x1b${getReply()}`);
      }
      return isMatch;
    });
  }

  private answerOsc(code: number, getPayloads: (data: string) => string[]): void {
    this.terminal.parser.registerOscHandler(code, data => {
      const payloads = getPayloads(data);
      payloads.forEach(payload => this.sendReply(`\x1b]${payload}${ST}`));
      return payloads.length > 0;
    });
  }

  private getPaletteReplies(data: string): string[] {
    return [...data.matchAll(/(?:^|;)(\d{1,3});\?/g)]
      .map(match => Number(match[1]))
      .filter(index => index < 256)
      .map(index => `4;${index};${formatColor(getPaletteColor(index))}`);
  }

  /** Each further parameter addresses the next code: foreground, background, cursor. */
  private getSpecialColorReplies(firstCode: number, data: string): string[] {
    return data.split(';', 13 - firstCode).flatMap((param, index) => {
      const code = firstCode + index;
      const color = code === 11 ? this.colors.background : this.colors.foreground;
      return param === '?' ? [`${code};${formatColor(color)}`] : [];
    });
  }
}
