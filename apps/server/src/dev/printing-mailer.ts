import type { Mailer } from '../mail/mailer.ts';

export const printingMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
