import { createTransport } from 'nodemailer';
import { z } from 'zod';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send(mail: Mail): Promise<void> };

// Someone is waiting at the sign-in screen, and nodemailer's own limits run to minutes.
const TIMEOUT_MS = 10_000;

const recipientRefusalSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

/** The mail server has refused the address for good, so sending again cannot help. */
export const isRecipientRefused = (error: unknown) =>
  recipientRefusalSchema.safeParse(error).success;

export function createSmtpMailer(settings: { smtpUrl: string; mailFrom: string }): Mailer {
  const transport = createTransport({
    url: settings.smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({
        from: settings.mailFrom,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
