import { MAX_CLUSTER_LENGTH } from '@roamtab/protocol';
import type { Terminal } from '@xterm/headless';
import { getCore, type PrivateCore } from './xtermPrivateApi';

/** Control sequences that xterm runs once per count, which may be 2^31: IL, DL, SU, SD, CHT, CBT, REP. */
const REPEATED_SEQUENCE_FINALS = ['L', 'M', 'S', 'T', 'I', 'Z', 'b'];
const MAX_REPEAT_COUNT = 1000;

const MAX_CLUSTER_CODE_POINT_COUNT = MAX_CLUSTER_LENGTH / 2;
/** In the result of `charProperties`: the character joins the preceding cell. */
const JOIN_FLAG = 1;

/** xterm throws on ED 1 in the last cell of a new screen, where ED 2 erases the same cells. */
function fixEraseAboveLastCell(terminal: Terminal): void {
  getCore(terminal).registerCsiHandler({ final: 'J' }, ({ params }) => {
    const { cursorX, cursorY } = terminal.buffer.active;
    if (params[0] === 1 && cursorY === terminal.rows - 1 && cursorX >= terminal.cols - 1) {
      params[0] = 2;
    }
    return false;
  });
}

/** xterm would append any number of combining marks to one cell. */
function limitClusterLength({ unicodeService }: PrivateCore): void {
  const getProperties = unicodeService.charProperties.bind(unicodeService);
  let codePointCount = 0;
  unicodeService.charProperties = (codePoint, preceding) => {
    const isFull = codePointCount >= MAX_CLUSTER_CODE_POINT_COUNT;
    const properties = getProperties(codePoint, isFull ? 0 : preceding);
    codePointCount = properties & JOIN_FLAG ? codePointCount + 1 : 1;
    return properties;
  };
}

function limitRepeatCounts(core: PrivateCore): void {
  for (const final of REPEATED_SEQUENCE_FINALS) {
    core.registerCsiHandler({ final }, ({ params }) => {
      params[0] = Math.min(params[0]!, MAX_REPEAT_COUNT);
      return false;
    });
  }
}

/** Prevents output from making xterm throw, hang or grow without a limit. */
export function patchXterm(terminal: Terminal): void {
  limitRepeatCounts(getCore(terminal));
  limitClusterLength(getCore(terminal));
  fixEraseAboveLastCell(terminal);
}
