// The one error handler: every failure leaves as `{code, message}`.

import type { ErrorRequestHandler } from 'express';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';

export function answerError({ logger }: Context): ErrorRequestHandler {
  return (error: Error, req, res, next) => {
    if (res.headersSent) return next(error);

    const { status, code, message } = toRefusal(error);
    if (status === 500) {
      logger.error(
        { err: error, method: req.method, path: req.path },
        'request failed'
      );
    }
    res.status(status).json({ code, message });
  };
}

function toRefusal(error: Error & { status?: number; type?: string }): Refusal {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, 'invalid_json', 'The body is not valid JSON');
  }
  if (error.type === 'entity.too.large') {
    return new Refusal(413, 'too_large', 'The body is too large');
  }
  if (error.status && error.status < 500) {
    return new Refusal(error.status, 'bad_request', error.message);
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server');
}
