// A request that the server turns down. The error handler sends it as
// `{code, message}`, so the message is written for the caller.

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}
