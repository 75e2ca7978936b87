import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { systemCodeOf } from './errors';

/**
 * PostgreSQL and mail servers quote what they refuse in their messages, which may be someone's
 * address or a contact's details. An error with a code is therefore logged without its message.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = systemCodeOf(error);
  return {
    type: error.constructor.name,
    ...(code ? { code } : { message: error.message }),
    stack: error.stack?.match(/(?<=^ +at ).+/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export const createLogger = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
