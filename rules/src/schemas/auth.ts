import * as yup from 'yup';
import { LIMITS } from '../limits';
import { LINK_PURPOSES, SIGN_IN_CODE } from '../mailedLinks';
import { choice, problem, rawText, singleLine } from './parts';

const PASSWORD_LENGTH = { min: 8, max: 200 };

export const email = singleLine(254)
  .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
  .required(problem('required'))
  .email(problem('emailInvalid'));

export const password = rawText()
  .required(problem('required'))
  .max(PASSWORD_LENGTH.max, problem('tooLong', PASSWORD_LENGTH));

export const newPassword = password.min(
  PASSWORD_LENGTH.min,
  problem('passwordShort', PASSWORD_LENGTH),
);

const token = singleLine(200).required(problem('required'));

const code = singleLine(200)
  .transform((value: unknown) =>
    typeof value === 'string'
      ? value
          .normalize('NFKC')
          .replace(/[\s\p{Pd}]/gu, '')
          .toUpperCase()
      : value,
  )
  .required(problem('required'))
  .length(SIGN_IN_CODE.length, problem('signInCodeLength', { length: SIGN_IN_CODE.length }));

export const signInSchema = yup.object({ email, password });

export const signUpSchema = yup.object({
  email,
  password: newPassword,
  businessName: singleLine(LIMITS.nameLength).required(problem('required')),
});

export const requestLinkSchema = yup.object({ email });

export const checkLinkSchema = yup.object({
  token,
  purpose: choice(LINK_PURPOSES).required(problem('required')),
});

export const linkSignInSchema = yup.object({ token });

export const codeSignInSchema = yup.object({ email, code });

export const resetPasswordSchema = yup.object({ token, password: newPassword });

export const changePasswordSchema = yup.object({
  currentPassword: password,
  password: newPassword,
});
