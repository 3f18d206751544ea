import {
  DEFAULT_STYLE,
  DEFLATE_FLUSH_TRAILER,
  type Frame,
  FrameKind,
  type HistoryPage,
  type Row,
  type Screen,
  ScreenEncoder,
} from '@roamtab/protocol';
import { constants, deflateRawSync } from 'node:zlib';

export function createRow(text: string): Row {
  return {
    spans: text ? [{ text, cellWidth: 1, isCluster: false, style: DEFAULT_STYLE }] : [],
    isWrapped: false,
  };
}

export function createScreen(rowTexts: string[], fields: Partial<Screen> = {}): Screen {
  return {
    seq: 1,
    cols: 40,
    rows: rowTexts.map(createRow),
    cursorRow: 0,
    cursorCol: 0,
    isCursorVisible: true,
    isAlternate: false,
    isBracketedPaste: true,
    historyEpoch: 0,
    historyStartIndex: 0,
    historyEndIndex: 0,
    ...fields,
  };
}

/** Scripts the frames of one stream, with the real encoder. */
export class FakeScreenStream {
  private readonly encoder = new ScreenEncoder();
  private nextFrameIndex = 0;

  constructor(private readonly streamId: number) {}

  createSnapshot(screen: Screen): Frame {
    return this.createFrame(FrameKind.snapshot, this.encoder.encodeSnapshot(screen));
  }

  createDelta(previous: Screen, screen: Screen, scrolledRowCount = 0): Frame {
    const body = this.encoder.encodeDelta(previous, screen, scrolledRowCount);
    return this.createFrame(FrameKind.delta, body);
  }

  createHistoryPage(page: HistoryPage): Frame {
    return this.createFrame(FrameKind.history, this.encoder.encodeHistoryPage(page));
  }

  /** Blocks that refer to no earlier data are valid at any point of a deflate stream. */
  createFrame(kind: FrameKind, body: string): Frame {
    const bytes = deflateRawSync(body, { finishFlush: constants.Z_SYNC_FLUSH });
    return {
      kind,
      streamId: this.streamId,
      frameIndex: this.nextFrameIndex++,
      body: bytes.subarray(0, -DEFLATE_FLUSH_TRAILER.length),
    };
  }
}
