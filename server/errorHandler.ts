import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {HttpError} from './httpError';

/** Omits the message and the properties, which can contain a receipt. */
function redactError({name, stack = ''}: Error): object {
  return {name, stackFrames: stack.match(/(?<=^ +at ).+/gm)};
}

/** A 4xx message can quote the request, so it is never logged. */
export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const {statusCode = 500, message} = error;
  const isKnownError =
    error instanceof HttpError || error.name === 'FastifyError';
  if (!isKnownError) {
    request.log.error({error: redactError(error)}, 'Unexpected error');
    return reply.code(500).send({message: 'Internal server error'});
  }
  if (statusCode >= 500) {
    request.log.warn(message);
  }
  return reply.code(statusCode).send({message});
}
