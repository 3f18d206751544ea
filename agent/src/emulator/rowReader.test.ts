import fc from 'fast-check';

import { terminalOutputArbitrary } from '../../../test/support/terminalOutputArbitrary';
import { createTerminal } from './createTerminal';
import { readRow } from './rowReader';
import { XtermInternals } from './xtermInternals';

test('reading runs of cells gives the same rows as reading each cell', () => {
  const property = fc.property(terminalOutputArbitrary, output => {
    const terminal = createTerminal(20, 6);
    const internals = new XtermInternals(terminal);
    internals.parseOutput(output);
    const buffer = terminal.buffer.active;
    const readRows = () =>
      Array.from({ length: buffer.length }, (_, index) =>
        readRow(buffer.getLine(index), terminal.cols, internals),
      );
    const rows = readRows();

    internals.readFollowingText = () => '';

    expect(rows).toEqual(readRows());
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
