import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailSink {
  port: number;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that appends each message to `inbox`. */
export async function startMailSink(port: number, inbox: ReceivedMail[]): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address);
        inbox.push({ to, subject, text, receivedAt: new Date().toISOString() });
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve, reject) => {
    smtpServer.on('error', reject).listen(port, '127.0.0.1', resolve);
  });
  return {
    port: (smtpServer.server.address() as AddressInfo).port,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
