import { createTransport } from "nodemailer";

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Shorter than the app's 15 s request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ from, ...message });
      } catch (error) {
        // SMTP replies quote the recipient, which must not reach the log.
        throw new Error(
          `SMTP delivery failed: ${String(error).replaceAll(message.to, "[recipient]")}`,
        );
      }
    },
  };
}
