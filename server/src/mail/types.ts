/** What a mail says. Every part is plain text. */
export interface Letter {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  button?: { label: string; url: string };
  code?: string;
  /** Small print, under the button and the code. */
  footnote?: string;
}

export type MailOutcome = 'sent' | 'notSetUp' | 'failed';
