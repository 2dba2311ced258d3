import * as yup from 'yup';
import { ROLES } from '../types/account';
import { email, newPassword, password } from './auth';
import { choice, problem, singleLine, uuid, uuidList } from './parts';

const role = choice(ROLES);
const locationIds = uuidList(1_000);

export const accessSchema = yup.object({
  role: role.required(problem('required')),
  locationIds: locationIds
    .default(() => [])
    .test({
      message: problem('locationNeeded'),
      test: (ids, { parent }) => (parent as { role: unknown }).role === 'owner' || ids.length > 0,
    }),
});

export const accessEditSchema = yup.object({ role, locationIds });

export const inviteSchema = accessSchema.shape({ email });

/** One rule for a new password and an existing one, so that a refusal does not tell which is due. */
export const invitePasswordSchema = yup.object({ password: newPassword });

export const inviteTokenSchema = yup.object({
  token: singleLine(200).required(problem('required')),
});

export const acceptInviteSchema = inviteTokenSchema.concat(invitePasswordSchema);

export const switchBusinessSchema = yup.object({
  password,
  memberId: uuid().required(problem('required')),
});
