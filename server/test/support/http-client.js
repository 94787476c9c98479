import { generateEmail } from './test-server.js';
import { getBody } from './vault-fixtures.js';

/** The interface of the test server's client, over a real connection. */
export function createHttpClient(baseUrl, token) {
  async function request({ method, url, headers, payload, signal }) {
    const isJson = payload !== undefined && !Buffer.isBuffer(payload);
    const response = await fetch(baseUrl + url, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(payload) : payload,
      signal,
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    return {
      statusCode: response.status,
      rawPayload,
      get body() {
        return rawPayload.toString();
      },
      json: () => JSON.parse(rawPayload),
    };
  }

  return {
    request,
    get: (url) => request({ method: 'GET', url }),
    post: (url, payload) => request({ method: 'POST', url, payload }),
    put: (url, payload) => request({ method: 'PUT', url, payload }),
    delete: (url) => request({ method: 'DELETE', url }),
  };
}

/** The same session, through another server process. */
export function connectUser(user, { baseUrl }) {
  return { ...user, ...createHttpClient(baseUrl, user.token) };
}

/** Signs up through the API with the emailed code, and returns a client for the session. */
export async function signUp(server, smtpReceiver) {
  const anonymous = createHttpClient(server.baseUrl);
  const email = generateEmail();
  const { challengeId } = getBody(await anonymous.post('/auth/email-link', { email }), 202);
  const code = await smtpReceiver.waitForText(email, /code=(\d+)/);
  const { token, user } = getBody(await anonymous.post('/auth/verify', { challengeId, code }));
  return connectUser({ ...user, token }, server);
}
