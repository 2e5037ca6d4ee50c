// Snake-case keys are the API's error codes. A code without a key reads as `unexpected`.
export const errors = {
  unreachable:
    "We couldn't reach Alongside. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
  prayerRefusedTitle: "A prayer couldn't be passed on",
  prayerRefusedMessage:
    'That team is no longer open to you. Thank you for praying.',
  sessionUnreadable:
    "This phone's secure storage couldn't be opened. Unlock the phone and try again.",
  storageFailedTitle: "This phone isn't saving your changes",
  storageFailedMessage:
    'New drafts may be lost when Alongside closes. Check that the phone has free space, then restart it.',
  sessionRejectedTitle: "You've been signed out",
  sessionRejectedMessage: 'Sign in again to carry on.',

  invalid_request:
    "Something you entered wasn't accepted. Check it and try again.",
  not_found: "That's no longer there. It may have been removed.",
  request_too_large: 'That file is too large. The limit is 100 MB.',
  service_unavailable:
    "Alongside can't do that right now. Please try again in a minute.",

  sign_in_email_rate_limited_one:
    "We've sent several emails to this address. Try again in {{count}} minute.",
  sign_in_email_rate_limited_other:
    "We've sent several emails to this address. Try again in {{count}} minutes.",
  sign_in_code_incorrect:
    "That number doesn't match. Check the newest email and try again.",
  sign_in_code_locked:
    'Too many numbers were tried. Open the newest email on this phone and tap its link.',
  sign_in_expired:
    'That email no longer works. Please send yourself a new one.',
  id_token_invalid:
    "We couldn't confirm that sign-in. Try again, or continue with email.",

  membership_not_active: "You're no longer on this team.",
  team_already_exists: 'You already have a team of your own.',

  no_published_story: 'Publish a starter story before you invite anyone.',
  invite_code_not_active:
    "This code isn't active. Ask your goer for a new one.",
  invite_code_rate_limited_one:
    "You've tried several codes. Please wait {{count}} minute and try again.",
  invite_code_rate_limited_other:
    "You've tried several codes. Please wait {{count}} minutes and try again.",
  display_name_required: 'Add your name, so your goer knows who is praying.',

  story_not_found: 'This story has been removed.',
  story_incomplete:
    'A story needs a title, at least one step and a way to pray.',
  starter_set_full: 'A starter set holds up to 7 stories.',
  starter_set_at_minimum:
    'A starter set needs at least 3 stories. You can turn this one back into a draft.',
  starter_order_stale:
    'Your stories changed on another device. Please try again.',

  stretch_not_found: "We couldn't find that stretch. You can start a new one.",

  media_not_found:
    "We couldn't find that photo or video. Please choose it again.",
  media_unsupported:
    "We couldn't read that file. Please choose another photo or video.",
  photo_too_large: 'That photo is too large. Please choose a smaller one.',
  video_too_long: 'Videos can be up to 60 seconds.',
  storage_limit_reached:
    'Your storage is full. Delete an older update with a video, and try again in an hour.',
};
