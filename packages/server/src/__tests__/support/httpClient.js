// Calls the test server over real HTTP. Answers are `{status, body, headers}`.

export function httpClient(url, token) {
  const call = method => async (path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        // A kept connection would not survive `server.restart()`.
        Connection: 'close',
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : null,
    };
  };

  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
