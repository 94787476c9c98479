/** Calls the real routes in-process as the holder of `token`, and throws on any refusal. */
export function createApiClient(app, token) {
  async function send(method, url, payload) {
    const headers = { authorization: `Bearer ${token}` };
    const response = await app.inject({ method, url, headers, payload });
    if (response.statusCode >= 400) {
      throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
    }
    return response.json();
  }

  function upload(url, fields, content) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([content]), 'upload');
    return send('POST', url, form);
  }

  return {
    get: (url) => send('GET', url),
    post: (url, payload) => send('POST', url, payload),
    put: (url, payload) => send('PUT', url, payload),
    upload,
  };
}
