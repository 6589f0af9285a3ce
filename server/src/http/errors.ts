import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@golf/core';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { AppEnv } from './env';

function toApiError(error: Error, context: Context<AppEnv>): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) return new ApiError('invalid', `${error.message}.`);
  context.var.services.logger.error({ err: error }, 'Request failed');
  return new ApiError('internal', 'Something went wrong on our side. Try again in a moment.');
}

export function handleError(error: Error, context: Context<AppEnv>): Response {
  const { code, message, field } = toApiError(error, context);
  // The unread body makes the connection unusable, so the client's next request must not reuse it.
  if (code === 'tooLarge') context.header('Connection', 'close');
  return context.json({ error: { code, message, field } }, HTTP_STATUS_BY_ERROR_CODE[code]);
}
