import { deflateSync } from 'node:zlib';
import { MessageInflater } from './messageInflater';

/** As the relay compresses the messages of one socket. */
function deflateMessages(texts) {
  let history = Buffer.alloc(0);
  return texts.map(text => {
    const body = deflateSync(text, { windowBits: 12, dictionary: history.subarray(-2048) });
    history = Buffer.concat([history, Buffer.from(text)]);
    return body;
  });
}

test('inflates messages that together exceed the dictionary', () => {
  const texts = Array.from({ length: 30 }, (_, index) => `终端 😀 ${index} `.repeat(index * 9 + 1));
  const inflater = new MessageInflater();

  expect(deflateMessages(texts).map(body => inflater.inflateMessage(body))).toEqual(texts);
});

test('refuses a message that follows a missed one', () => {
  const [first, , third] = deflateMessages(['first message', 'second message', 'third message']);
  const inflater = new MessageInflater();
  inflater.inflateMessage(first);

  expect(inflater.inflateMessage(third)).toBeNull();
});
