import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { CODE_LENGTH } from '../../domain/wire/auth';
import type { Mail } from '../../server/mail/mailer';

const HOST = '127.0.0.1';
const CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

export interface ReceivedMail extends Mail {
  code: string | undefined;
}

export interface Inbox {
  /** For `smtpMailer`. */
  url: string;
  port: number;
  /** Oldest first. A mail is here before its sender hears that it was accepted. */
  mails: ReceivedMail[];
  latestCode(email: string): string | undefined;
  close(): Promise<void>;
}

interface Options {
  /** A free one by default. */
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
}

/** A real SMTP server on loopback that keeps what it receives and passes nothing on. */
export async function startInbox({ port = 0, onMail }: Options = {}): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text, code: CODE.exec(text)?.[0] };
          mails.push(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Inbox: ${error.message}`));
  const listener = smtp.listen(port, HOST);
  await once(listener, 'listening');
  const bound = (listener.address() as AddressInfo).port;

  return {
    url: `smtp://${HOST}:${bound}`,
    port: bound,
    mails,
    latestCode: (email) => mails.findLast(({ to }) => to === email)?.code,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
