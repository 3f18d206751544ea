import { Emulator } from './emulator';

function writeChunks(chunks, emulator = new Emulator(80, 24)) {
  const result = { replies: '', windowOutput: '' };
  emulator.on('reply', data => (result.replies += data));
  emulator.on('windowOutput', data => (result.windowOutput += data));
  chunks.forEach(chunk => emulator.write(chunk));
  return result;
}

const ANSWERED_QUERIES = [
  ['DA1', '\x1b[c', '\x1b[?1;2c'],
  ['DA2', '\x1b[>0c', '\x1b[>0;276;0c'],
  ['DA3', '\x1b[=c', '\x1bP!|00000000\x1b\\'],
  ['DSR', '\x1b[5n', '\x1b[0n'],
  ['CPR', '\x1b[6n', '\x1b[1;1R'],
  ['CPR with a C1 introducer', '\x9b6n', '\x1b[1;1R'],
  ['DECRQM', '\x1b[?2026$p', '\x1b[?2026;2$y'],
  ['DECRQSS', '\x1bP$qr\x1b\\', '\x1bP1$r1;24r\x1b\\'],
  ['XTVERSION', '\x1b[>q', '\x1bP>|Roamtab\x1b\\'],
  ['XTGETTCAP', '\x1bP+q4d73\x1b\\', '\x1bP0+r\x1b\\'],
  ['XTQMODKEYS', '\x1b[?4m', '\x1b[>4;0m'],
  ['kitty flags', '\x1b[?u', '\x1b[?0u'],
  ['size in cells', '\x1b[18t', '\x1b[8;24;80t'],
  ['size in pixels', '\x1b[14t', '\x1b[4;384;640t'],
  ['cell size', '\x1b[16t', '\x1b[6;16;8t'],
  ['OSC 4', '\x1b]4;196;?\x07', '\x1b]4;196;rgb:ffff/0000/0000\x1b\\'],
  ['OSC 10', '\x1b]10;?\x1b\\', '\x1b]10;rgb:e6e6/eded/f3f3\x1b\\'],
  ['OSC 11', '\x1b]11;?\x07', '\x1b]11;rgb:0d0d/1111/1717\x1b\\'],
  ['OSC 52', '\x1b]52;c;?\x07', '\x1b]52;c;\x1b\\'],
  [
    'OSC 7501',
    '\x1b]7501;?\x1b\\',
    '\x1b]7501;?:states=idle,working,done,blocked,error:kinds=permission,question,auth\x1b\\',
  ],
];

const UNSUPPORTED_QUERIES = [
  ['colour scheme', '\x1b[?996n', ''],
  ['title', '\x1b[21t', ''],
  ['sixel geometry', '\x1b[?2;1;0S', ''],
  ['kitty graphics', '\x1b_Gi=31,s=1,v=1,a=q,t=d,f=24;AAAA\x1b\\', ''],
  ['kitty notifications', '\x1b]99;i=1:p=?;\x1b\\', ''],
  ['iTerm2 capabilities', '\x1b]1337;Capabilities\x1b\\', ''],
];

describe.each([...ANSWERED_QUERIES, ...UNSUPPORTED_QUERIES])('%s query', (_name, query, reply) => {
  test('is answered by the agent alone, wherever the output is split', () => {
    for (let index = 0; index <= query.length; index += 1) {
      const chunks = [`\r${query.slice(0, index)}`, `${query.slice(index)}x`];
      expect(writeChunks(chunks)).toEqual({ replies: reply, windowOutput: '\rx' });
    }
  });
});

test('replies keep the order of the queries', () => {
  const { replies } = writeChunks([ANSWERED_QUERIES.map(([, query]) => query).join('')]);
  expect(replies).toBe(ANSWERED_QUERIES.map(([, , reply]) => reply).join(''));
});

test('colour queries report the colours that were set', () => {
  const emulator = new Emulator(80, 24);
  emulator.setColors({ foreground: 0, background: 0xffffff });
  expect(writeChunks(['\x1b]10;?;?\x07'], emulator).replies).toBe(
    '\x1b]10;rgb:0000/0000/0000\x1b\\\x1b]11;rgb:ffff/ffff/ffff\x1b\\',
  );
});

test.each([
  ['styles and modes', '\x1b[1;31mc\x1b[?25l\x1b[>4;2m\x1b[>1u\x1b[2 q\x1b[u\x1b[2S'],
  ['a title with a question mark', '\x1b]2;why?\x07'],
  ['a link with a query string', '\x1b]8;;https://a.test/?a=1\x1b\\'],
  ['a colour change', '\x1b]11;#000000\x07'],
  ['a status report', '\x1b]7501;state=idle\x1b\\'],
  ['a long clipboard write', `\x1b]52;c;${'A'.repeat(10_000)}\x07`],
])('windows receive %s unchanged', (_name, output) => {
  expect(writeChunks(output.match(/[^]{1,7}/g)).windowOutput).toBe(output);
});

test('a window that attaches inside a sequence receives the whole sequence', () => {
  const emulator = new Emulator(80, 24);
  emulator.write('a\x1b[3');
  expect(writeChunks(['1mb'], emulator).windowOutput).toBe('\x1b[31mb');
});
