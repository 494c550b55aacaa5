// Someone at the sign-in screen, who reads codes from the server's outbox.

export function aVisitor(server, contact = 'ada@example.edu') {
  const askForCode = () => server.anonymous.post('/auth/code', { contact });
  const lastCode = () => server.outbox.at(-1).text.match(/\d{6}/)[0];
  const verify = (code = lastCode()) =>
    server.anonymous.post('/auth/verify', { contact, code });

  async function signIn() {
    await askForCode();
    return verify();
  }

  return { askForCode, lastCode, verify, signIn };
}
