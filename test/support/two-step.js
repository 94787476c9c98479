// The presets resolve otpauth to an ES module, which Jest does not transform.
import { TOTP } from 'otpauth/dist/otpauth.node.cjs';

const STEP_DURATION_MS = 30_000;

/** The server refuses a time step that was used before, so a second code needs `stepOffset: 1`. */
export function createTotpCode(secret, { stepOffset = 0 } = {}) {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + stepOffset * STEP_DURATION_MS });
}

export async function enableTwoStep(user) {
  const { secret } = await user.api.post('/me/two-step/setup', {});
  await user.api.post('/me/two-step', { code: createTotpCode(secret) });
  return { secret };
}
