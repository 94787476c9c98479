import { hash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** A fast hash is enough, because a token has 256 bits of entropy. */
export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}
