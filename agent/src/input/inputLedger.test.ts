import { InputLedger } from './inputLedger';

let ledger;
let written;

function acceptInput(data, fields, peerId = 1) {
  ledger.acceptInput(peerId, fields, () => written.push(data));
}

beforeEach(() => {
  ledger = new InputLedger();
  written = [];
});

it('writes a repeated inputId once, across a reconnect', () => {
  acceptInput('deploy', { inputId: 'a', inputIndex: 0 });
  ledger.removePeer(1);

  acceptInput('deploy', { inputId: 'a', inputIndex: 1, isRunStart: true }, 2);
  acceptInput('\r', { inputIndex: 2 }, 2);

  expect(written).toEqual(['deploy', '\r']);
});

it('refuses everything after a gap until a new run starts', () => {
  acceptInput('rm -rf ', { inputIndex: 0 });

  expect(() => acceptInput('\r', { inputIndex: 2 })).toThrow(
    expect.objectContaining({ code: 'input_gap' }),
  );
  expect(() => acceptInput('late', { inputIndex: 1 })).toThrow();
  acceptInput('build', { inputIndex: 3, isRunStart: true });

  expect(written).toEqual(['rm -rf ', 'build']);
});

it("refuses a new peer's input if the start of its run was lost", () => {
  expect(() => acceptInput('\r', { inputIndex: 8 })).toThrow();
});

it('treats input that could not be written as lost, and takes its retry', () => {
  const failWrite = () => {
    throw new Error('overflow');
  };
  expect(() => ledger.acceptInput(1, { inputId: 'a', inputIndex: 0 }, failWrite)).toThrow(
    'overflow',
  );

  expect(() => acceptInput('\r', { inputIndex: 1 })).toThrow();
  acceptInput('text', { inputId: 'a', inputIndex: 2, isRunStart: true });

  expect(written).toEqual(['text']);
});

it('numbers each phone on its own', () => {
  acceptInput('a', { inputIndex: 0 }, 1);
  acceptInput('b', { inputIndex: 0 }, 2);
  acceptInput('c', { inputIndex: 1 }, 1);

  expect(written).toEqual(['a', 'b', 'c']);
});

it.each([
  ['continues its run', { inputIndex: 1 }],
  ['starts a run', { inputIndex: 1, isRunStart: true, senderId: 'phone' }],
])("refuses an old socket's input that %s after the new socket's input", (_title, lateFields) => {
  acceptInput('a', { inputIndex: 0, isRunStart: true, senderId: 'phone' }, 1);
  acceptInput('c', { inputIndex: 2, isRunStart: true, senderId: 'phone' }, 2);

  expect(() => acceptInput('b', lateFields, 1)).toThrow(
    expect.objectContaining({ code: 'input_gap' }),
  );
  acceptInput('d', { inputIndex: 3 }, 2);

  expect(written).toEqual(['a', 'c', 'd']);
});

it('takes input numbered from 0 after the app restarts', () => {
  acceptInput('a', { inputIndex: 40, isRunStart: true, senderId: 'first launch' }, 1);

  acceptInput('b', { inputIndex: 0, isRunStart: true, senderId: 'second launch' }, 2);

  expect(written).toEqual(['a', 'b']);
});
