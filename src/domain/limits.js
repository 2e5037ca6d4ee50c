// Generated from server/openapi.json by `npm run generate`. Do not edit.
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_TEAM_NAME_LENGTH = 3;
export const MAX_TEAM_NAME_LENGTH = 60;
export const MAX_INVITE_USES = 2000;
export const MIN_STARTER_STORY_COUNT = 3;
export const MAX_STARTER_STORY_COUNT = 7;
export const MAX_STORY_TITLE_LENGTH = 60;
export const MAX_STEP_COUNT = 5;
export const MAX_STEP_LENGTH = 300;
export const MAX_CAPTION_LENGTH = 280;
export const MAX_PRAYER_PROMPT_LENGTH = 300;
export const MAX_NOTE_LENGTH = 500;
export const MIN_STRETCH_LENGTH_DAYS = 3;
export const MAX_STRETCH_LENGTH_DAYS = 60;
export const MAX_VIDEO_DURATION_SECONDS = 60;
export const MAX_UPLOAD_BYTES = 100000000;
