import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { generateToken } from '../../crypto/tokens.js';
import { ApiError } from '../../errors.js';

// OWASP's argon2id parameters. The library's default algorithm is argon2id.
const ARGON2_OPTIONS = { memoryCost: 19456, timeCost: 2, parallelism: 1 };
const MAX_QUEUED_HASH_COUNT = 200;

// Hashing gets about a quarter of the cores, and at most half of libuv's four threads, so that a
// burst of sign-ins does not delay other requests or file transfers.
const limitHashing = pLimit(availableParallelism() >= 8 ? 2 : 1);

const decoyHash = await hash(generateToken(), ARGON2_OPTIONS);

function enqueueHashing(task) {
  if (limitHashing.pendingCount >= MAX_QUEUED_HASH_COUNT) {
    throw new ApiError('service_unavailable', `${MAX_QUEUED_HASH_COUNT} password checks queued`);
  }
  return limitHashing(task);
}

// Keyboards differ in whether they compose accented letters.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function hashPassword(password) {
  return enqueueHashing(() => hash(normalizePassword(password), ARGON2_OPTIONS));
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export function verifyPassword(passwordHash, password) {
  return enqueueHashing(() => verify(passwordHash ?? decoyHash, normalizePassword(password)));
}
