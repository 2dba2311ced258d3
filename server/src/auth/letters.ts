import { LINK_LIFE_MIN } from '@turnlark/rules/mailedLinks';
import type { Letter } from '../mail/types';

const IGNORE = "If you didn't ask for this, you can ignore this email.";
const ONCE = `This works once, within ${LINK_LIFE_MIN} minutes. Don't share it with anyone. ${IGNORE}`;

export function signInLetter(to: string, url: string, code: string): Letter {
  const half = code.length / 2;
  return {
    to,
    subject: 'Your Turnlark sign-in link',
    heading: 'Sign in to Turnlark',
    paragraphs: ['Open the link to sign in on this device, or type the code on another one.'],
    button: { label: 'Sign in', url },
    code: `${code.slice(0, half)}-${code.slice(half)}`,
    footnote: ONCE,
  };
}

export function resetLetter(to: string, url: string): Letter {
  return {
    to,
    subject: 'Reset your Turnlark password',
    heading: 'Reset your password',
    paragraphs: ['Choosing a new password signs you out on every other device.'],
    button: { label: 'Choose a new password', url },
    footnote: ONCE,
  };
}

export function noAccountLetter(to: string): Letter {
  return {
    to,
    subject: 'About signing in to Turnlark',
    heading: 'This address has no Turnlark account',
    paragraphs: [
      'Someone asked to sign in with this address. If that was you, try another address that you use for work, or ask the owner of your business for an invite.',
      'If you already have an invite, open the link in it first.',
    ],
    footnote: IGNORE,
  };
}
