/* eslint-disable @typescript-eslint/explicit-function-return-type -- hono's typed client needs the inferred middleware type. */
import { ApiError } from '@golf/core';
import { zValidator } from '@hono/zod-validator';
import type { z } from 'zod';

/** Schemas end user-facing messages with a full stop; zod's default messages need the field's path for context. */
export function describeValidationError({ issues: [issue] }: z.core.$ZodError): string {
  if (!issue) return 'Invalid input.';
  return issue.message.endsWith('.') ? issue.message : `${issue.path.join('.') || 'request'}: ${issue.message}.`;
}

export function validateInput<Target extends 'json' | 'query' | 'param', Schema extends z.ZodType>(
  target: Target,
  schema: Schema,
) {
  return zValidator(target, schema, (result): void => {
    if (result.success) return;
    throw new ApiError('invalid', describeValidationError(result.error), result.error.issues[0]?.path.join('.'));
  });
}
