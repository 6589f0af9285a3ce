import { z } from 'zod';

/** Set on every API response. A response without it came from something else, such as a Wi-Fi login page. */
export const API_MARKER_HEADER = 'x-golf-api';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid: 400,
  unauthorized: 401,
  subscriptionRequired: 402,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  gone: 410,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    field: z.string().optional(),
  }),
});

/** A refusal by the API. `message` is shown to the user, beside the form `field` when one is named. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor(code: ErrorCode, message: string, field?: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
  }
}
