import * as yup from 'yup';
import { LIMITS } from '../limits';
import { password } from './auth';
import { problem, singleLine } from './parts';

const businessName = singleLine(LIMITS.nameLength).required(problem('required'));

export const accountEditSchema = yup.object({ name: businessName });

/** `confirmation` is the business's name, typed out. */
export const deleteAccountSchema = yup.object({ confirmation: businessName, password });
