// Generated from server/openapi.json by `npm run generate`. Do not edit.
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetReadinessApiArg = void;
export type HealthResponse = {
  status: 'ok' | 'degraded';
};
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_session'
  | 'not_found'
  | 'id_conflict'
  | 'request_too_large'
  | 'service_unavailable'
  | 'sign_in_email_rate_limited'
  | 'sign_in_code_incorrect'
  | 'sign_in_code_locked'
  | 'sign_in_expired'
  | 'id_token_invalid'
  | 'membership_not_active'
  | 'goer_role_required'
  | 'sender_role_required'
  | 'team_already_exists'
  | 'no_published_story'
  | 'invite_code_not_active'
  | 'invite_code_rate_limited'
  | 'display_name_required'
  | 'story_not_found'
  | 'story_incomplete'
  | 'starter_set_full'
  | 'starter_set_at_minimum'
  | 'starter_order_stale'
  | 'stretch_not_found'
  | 'stretch_already_active'
  | 'media_not_found'
  | 'media_unsupported'
  | 'photo_too_large'
  | 'video_too_long'
  | 'storage_limit_reached';
export type ErrorResponse = {
  code: ErrorCode;
  detail: string;
  retryAfterSeconds?: number | null;
};
