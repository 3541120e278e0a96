import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export const createToken = () => randomBytes(TOKEN_BYTES).toString('base64url');

/** Only this is stored, so a copy of the database signs nobody in. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');
