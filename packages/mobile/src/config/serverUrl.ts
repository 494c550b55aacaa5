// The server's address, with no closing slash. Babel writes it in when the app
// is built, and refuses a release whose address is not HTTPS.

declare const process: { env: { KICKSTAND_SERVER_URL?: string } };

const address = process.env.KICKSTAND_SERVER_URL || 'http://localhost:3000';

export const SERVER_URL = address.trim().replace(/\/+$/, '');
