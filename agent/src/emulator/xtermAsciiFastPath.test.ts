import fc from 'fast-check';
import { terminalOutputArbitrary } from '../../../test/support/terminalOutputArbitrary';
import { createTerminal } from './createTerminal';
import { XtermInternals } from './xtermInternals';

function readCells({ buffer: { active }, cols }) {
  const lines = Array.from({ length: active.length }, (_, index) => active.getLine(index));
  const cells = lines.map(line =>
    Array.from({ length: cols }, (_, column) => line.getCell(column))
      .map(cell => [cell.getChars(), cell.getWidth(), cell.getFgColor(), cell.getBgColor()])
      .join('|'),
  );
  return { cells, cursor: [active.cursorX, active.cursorY] };
}

test('the ASCII fast path leaves the same cells as an unmodified terminal', async () => {
  const separator = fc.constantFrom(
    '',
    '\x1b[4h',
    '\x1b[4l',
    '\x1b(0',
    '\x1b(B',
    'x\x1b[3b',
    '\u0600',
  );
  const writes = fc.array(fc.tuple(separator, terminalOutputArbitrary), { maxLength: 5 });
  const property = fc.asyncProperty(writes, async outputs => {
    const [terminal, reference] = [createTerminal(24, 6), createTerminal(24, 6)];
    const internals = new XtermInternals(terminal);
    for (const output of outputs.flat()) {
      internals.parseOutput(output);
      reference.write(output);
    }
    await new Promise(resolve => reference.write('', resolve));
    expect(readCells(terminal)).toEqual(readCells(reference));
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
