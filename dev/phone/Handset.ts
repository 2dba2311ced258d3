import { randomUUID } from 'node:crypto';
import type { Mail } from '../../server/src/parts';
import type { PhoneMail, PhoneText } from './types';

export const KEPT_MESSAGES = 500;

function stamp(): { id: string; at: string } {
  return { id: randomUUID(), at: new Date().toISOString() };
}

/** Every guest's phone at once: the latest texts and mail that the stand-ins were given. */
export class Handset {
  texts: PhoneText[] = [];
  mails: PhoneMail[] = [];

  addText(text: Omit<PhoneText, 'id' | 'at'>): void {
    this.setTexts([...this.texts, { ...text, ...stamp() }]);
  }

  setTexts(texts: PhoneText[]): void {
    this.texts = texts.slice(-KEPT_MESSAGES);
  }

  addMail(mail: Mail): void {
    this.mails = [...this.mails, { ...mail, ...stamp() }].slice(-KEPT_MESSAGES);
  }
}
