// Where `npm run dev` listens unless it is told otherwise.

export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  server: 3000,
  switches: 3001,
  preview: 5173,
  metro: 8081,
};
