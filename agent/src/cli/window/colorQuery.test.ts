import { ColorReplyReader } from './colorQuery';

const REPLIES = '\x1b]10;rgb:1/22/3333\x07\x1b]11;rgb:ffff/ffff/eeee\x1b\\';

test.each([0, 4, 12, REPLIES.length - 1])(
  'replies split at index %i are read and not typed',
  index => {
    const onColors = jest.fn();
    const reader = new ColorReplyReader(onColors);

    const input = [`a${REPLIES.slice(0, index)}`, `${REPLIES.slice(index)}b`].map(text =>
      reader.removeReplies(Buffer.from(text)),
    );

    expect(input.join('')).toBe('ab');
    expect(onColors.mock.calls).toEqual([[{ foreground: 0x112233, background: 0xffffee }]]);
  },
);

test.each(['\x1b', '\x1b]'])('the key %j is not held', key => {
  expect(new ColorReplyReader(jest.fn()).removeReplies(Buffer.from(key)).toString()).toBe(key);
});
