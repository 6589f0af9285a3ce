import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox() {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const { subject, text, html } = await simpleParser(stream);
      mails.push({ to: envelope.rcptTo[0].address, subject, text, html });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const getLatestMail = (email) => mails.findLast((mail) => mail.to === email);
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    getLatestMail,
    getLatestCode: (email) => getLatestMail(email)?.text.match(/\b\d{6}\b/)?.[0],
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
