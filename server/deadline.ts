import type {FastifyReply} from 'fastify';
import {HttpError} from './httpError';

/**
 * Rejects with 504 when the request is `deadlineMs` old. The task's signal
 * aborts once the response is sent or the client disconnects.
 *
 * Fastify's `handlerTimeout` cannot replace this: as soon as a POST body has
 * been read, it cancels its timer and aborts `request.signal`.
 */
export function runWithDeadline<Result>(
  reply: FastifyReply,
  deadlineMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(
      () => reject(new HttpError(504, `Deadline of ${deadlineMs} ms exceeded`)),
      deadlineMs - reply.elapsedTime,
    );
    reply.raw.once('close', () => {
      clearTimeout(timer);
      // Has no effect after a response; otherwise it masks the abort's error.
      reject(new HttpError(499, 'The client closed the connection'));
      controller.abort();
    });
    task(controller.signal).then(resolve, reject);
  });
}
