export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text: no HTML part is sent, so customer text is never interpreted as markup. */
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}
