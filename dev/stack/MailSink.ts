import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_ADDRESS } from './ports';
import { waitUntil } from './waitUntil';

export interface MailMessage {
  recipient: string;
  subject: string;
  text: string;
}

/** An SMTP server on an ephemeral loopback port that keeps messages and delivers none. */
export class MailSink {
  readonly messages: MailMessage[] = [];
  onMessage?: (message: MailMessage) => void;

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, callback) => {
      const recipient = envelope.rcptTo.map(({ address }) => address).join(', ');
      buffer(stream)
        .then(bytes => PostalMime.parse(bytes))
        .then(({ subject = '', text = '' }) => {
          this.messages.push({ recipient, subject, text });
          this.onMessage?.({ recipient, subject, text });
          callback();
        }, callback);
    },
  });

  get port(): number {
    return (this.smtpServer.server.address() as AddressInfo).port;
  }

  async start(): Promise<void> {
    // A client that resets its connection must not end the process.
    this.smtpServer.on('error', () => {});
    await once(this.smtpServer.listen(0, LOOPBACK_ADDRESS), 'listening');
  }

  stop(): Promise<void> {
    return new Promise(resolve => this.smtpServer.close(resolve));
  }

  /** Waits for a message to `recipient` and returns the 6-digit code of the latest one. */
  waitForResetCode(recipient: string): Promise<string> {
    return waitUntil(`a reset code for ${recipient}`, () => {
      const message = this.messages.findLast(candidate => candidate.recipient === recipient);
      return message?.text.match(/\b\d{6}\b/)?.[0];
    });
  }
}
