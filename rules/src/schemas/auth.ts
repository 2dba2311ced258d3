import * as yup from 'yup';
import { LIMITS } from '../limits';
import { problem, rawText, singleLine } from './parts';

const PASSWORD_LENGTH = { min: 8, max: 200 };

const email = singleLine(254)
  .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
  .required(problem('required'))
  .email(problem('emailInvalid'));

const password = rawText()
  .required(problem('required'))
  .max(PASSWORD_LENGTH.max, problem('tooLong', PASSWORD_LENGTH));

export const signInSchema = yup.object({ email, password });

export const signUpSchema = yup.object({
  email,
  password: password.min(PASSWORD_LENGTH.min, problem('passwordShort', PASSWORD_LENGTH)),
  businessName: singleLine(LIMITS.nameLength).required(problem('required')),
});
