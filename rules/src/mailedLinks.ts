export const LINK_PURPOSES = ['signIn', 'reset'] as const;
export type LinkPurpose = (typeof LINK_PURPOSES)[number];

/** The screens that mailed links open. The token follows. */
export const LINK_PATHS: Record<LinkPurpose, string> = { signIn: '/link', reset: '/reset' };

export const LINK_LIFE_MIN = 30;

/**
 * No two of these look alike. Six digits would need a cap on everyone's guesses together, which a
 * stranger could use up.
 */
export const SIGN_IN_CODE = { alphabet: 'ACDEFGHJKMNPQRTUVWXY234679', length: 8 };
