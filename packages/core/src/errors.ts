import { z } from 'zod';

/** Every way a call can fail, with its HTTP status. The app words each code in the owner's language. */
export const ERROR_STATUS = {
  invalid_input: 400,
  pledge_required: 400,
  wrong_code: 400,
  code_expired: 400,
  invalid_photo: 400,
  photo_unavailable: 400,
  invalid_identity: 400,
  unauthorized: 401,
  suspended: 403,
  forbidden: 403,
  not_found: 404,
  profile_incomplete: 409,
  dog_limit: 409,
  dog_hidden: 409,
  notice_limit: 409,
  notice_overlap: 409,
  notice_start: 409,
  notice_closed: 409,
  request_pending: 409,
  request_wait: 409,
  request_answered: 409,
  already_friends: 409,
  chat_closed: 409,
  already_handled: 409,
  proof_changed: 409,
  email_unvouched: 409,
  too_large: 413,
  too_often: 429,
  home_limit: 429,
  request_limit: 429,
  upload_limit: 429,
  internal: 500,
  mail_failed: 502,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export type Rejection = Extract<ErrorCode, 'unauthorized' | 'suspended'>;

/** Whether a refusal ends the sign-in. */
export function isRejection(code: string): code is Rejection {
  return code === 'unauthorized' || code === 'suspended';
}

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]);
export const failureSchema = z.object({ code: errorCodeSchema, message: z.string() });
export type Failure = z.infer<typeof failureSchema>;
