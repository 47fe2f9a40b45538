import {createTransport} from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

/** Mail is plain text, so that nothing a user typed can become markup. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpEmailSender(
  smtpUrl: string,
  from: string,
): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({
        ...email,
        from,
        headers: {'Auto-Submitted': 'auto-generated'},
      });
    },
  };
}
