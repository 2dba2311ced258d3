import * as yup from 'yup';
import { LIMITS } from '../limits';
import { problem, singleLine } from './parts';

export const newApiKeySchema = yup.object({
  name: singleLine(LIMITS.nameLength).required(problem('required')),
});
