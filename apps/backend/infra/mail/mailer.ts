export type Mail = { to: string; subject: string; text: string; html: string };

export type Mailer = {
  /** Rejects when the mail was not accepted, so that its job is retried. */
  send(mail: Mail): Promise<void>;
};
