import { signInSchema, signUpSchema } from '../schemas/auth';
import type { Profile } from '../types/account';
import { answers, type RouteGroup } from './define';

export const authRoutes = {
  signUp: {
    method: 'POST',
    path: '/api/auth/sign-up',
    summary: 'Create an account and its owner',
    access: 'public',
    input: signUpSchema,
    answer: answers<{ token: string }>(201),
  },
  signIn: {
    method: 'POST',
    path: '/api/auth/sign-in',
    summary: 'Sign in with a password',
    access: 'public',
    input: signInSchema,
    answer: answers<{ token: string }>(),
  },
  signOut: {
    method: 'POST',
    path: '/api/auth/sign-out',
    summary: 'Revoke this token',
    access: 'signOut',
    answer: answers<void>(204),
  },
  getProfile: {
    method: 'GET',
    path: '/api/me',
    summary: 'Who is signed in',
    access: 'useAccount',
    answer: answers<Profile>(),
  },
} as const satisfies RouteGroup;
