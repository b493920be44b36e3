import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogStream {
  write(line: string): void;
}

type LoggedError = { type: string; message: string; stack: string; cause?: LoggedError };

/** Logs the code in place of the message: SQL and SMTP errors quote parameters and addresses. */
function serializeError(error: Error): LoggedError {
  const stackWithoutMessage = (error.stack ?? '').replace(error.message, '');
  return {
    type: error.constructor.name,
    message: 'code' in error ? String(error.code) : '',
    stack: stackWithoutMessage.match(/^ +at .*$/gm)?.join('\n') ?? '',
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** The log holds no code, token or email address: a request is logged by its route pattern. */
export function createLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: request => ({ method: request.method, url: request.routeOptions.url }),
      err: serializeError,
    },
  };
}

/** Logs one line per request instead of Fastify's two. */
export class CompletionLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    reply.log.info({ ...fields, err: error ?? undefined }, 'request completed');
  }
}
