// Generated from server/openapi.json by `npm run generate`. Do not edit.
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetReadinessApiArg = void;
export type ListTeamsApiResponse = /** status 200 Successful Response */ Team[];
export type ListTeamsApiArg = void;
export type CreateTeamApiResponse = /** status 200 Successful Response */ Team;
export type CreateTeamApiArg = {
  teamCreate: TeamCreate;
};
export type RenameTeamApiResponse = /** status 200 Successful Response */ Team;
export type RenameTeamApiArg = {
  teamId: string;
  teamUpdate: TeamUpdate;
};
export type GetTeamSummaryApiResponse =
  /** status 200 Successful Response */ TeamSummary;
export type GetTeamSummaryApiArg = {
  teamId: string;
  timezone?: string;
};
export type CreatePrayerEventApiResponse = unknown;
export type CreatePrayerEventApiArg = {
  prayerEventCreate: PrayerEventCreate;
};
export type ListActivityApiResponse =
  /** status 200 Successful Response */ ActivityPage;
export type ListActivityApiArg = {
  teamId: string;
  storyId?: string | null;
  membershipId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListStoriesApiResponse =
  /** status 200 Successful Response */ Story[];
export type ListStoriesApiArg = void;
export type CreateStoryApiResponse =
  /** status 200 Successful Response */ Story;
export type CreateStoryApiArg = {
  storyCreate: StoryCreate;
};
export type UpdateStoryApiResponse =
  /** status 200 Successful Response */ Story;
export type UpdateStoryApiArg = {
  storyId: string;
  storyUpdate: StoryUpdate;
};
export type DeleteStoryApiResponse = unknown;
export type DeleteStoryApiArg = {
  storyId: string;
};
export type ReorderStarterStoriesApiResponse = unknown;
export type ReorderStarterStoriesApiArg = {
  teamId: string;
  starterOrder: StarterOrder;
};
export type ListStretchesApiResponse =
  /** status 200 Successful Response */ StretchList;
export type ListStretchesApiArg = void;
export type CreateStretchApiResponse =
  /** status 200 Successful Response */ Stretch;
export type CreateStretchApiArg = {
  stretchCreate: StretchCreate;
};
export type UpdateStretchApiResponse =
  /** status 200 Successful Response */ Stretch;
export type UpdateStretchApiArg = {
  stretchId: string;
  stretchUpdate: StretchUpdate;
};
export type GetProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type UploadMediaApiResponse =
  /** status 200 Successful Response */ UploadedMedia;
export type UploadMediaApiArg = {
  purpose: MediaPurpose;
  body: {
    file: Blob;
  };
};
export type GetMediaApiResponse = /** status 200 Successful Response */ Blob;
export type GetMediaApiArg = {
  key: string;
  variant: MediaVariant;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRegistration: PushTokenRegistration;
};
export type ListPushMessagesApiResponse =
  /** status 200 Successful Response */ PushMessage[];
export type ListPushMessagesApiArg = void;
export type AcknowledgePushMessagesApiResponse = unknown;
export type AcknowledgePushMessagesApiArg = {
  pushAcknowledgement: PushAcknowledgement;
};
export type GetInviteApiResponse = /** status 200 Successful Response */ Invite;
export type GetInviteApiArg = {
  teamId: string;
};
export type UpdateInviteApiResponse =
  /** status 200 Successful Response */ Invite;
export type UpdateInviteApiArg = {
  teamId: string;
  inviteUpdate: InviteUpdate;
};
export type RegenerateInviteApiResponse =
  /** status 200 Successful Response */ Invite;
export type RegenerateInviteApiArg = {
  teamId: string;
};
export type PreviewInviteCodeApiResponse =
  /** status 200 Successful Response */ InvitePreview;
export type PreviewInviteCodeApiArg = {
  invitePreviewRequest: InvitePreviewRequest;
};
export type RedeemInviteCodeApiResponse =
  /** status 200 Successful Response */ RedemptionResult;
export type RedeemInviteCodeApiArg = {
  inviteRedemption: InviteRedemption;
};
export type ListMembersApiResponse =
  /** status 200 Successful Response */ MemberPage;
export type ListMembersApiArg = {
  teamId: string;
  status?: 'active' | 'pending' | 'removed';
  search?: string;
  cursor?: string | null;
  limit?: number;
};
export type ApproveMembersApiResponse = unknown;
export type ApproveMembersApiArg = {
  teamId: string;
  membershipSelection: MembershipSelection;
};
export type DeclineMembersApiResponse = unknown;
export type DeclineMembersApiArg = {
  teamId: string;
  membershipSelection: MembershipSelection;
};
export type GetMemberApiResponse = /** status 200 Successful Response */ Member;
export type GetMemberApiArg = {
  membershipId: string;
};
export type EndMembershipApiResponse = unknown;
export type EndMembershipApiArg = {
  membershipId: string;
};
export type AllowMemberBackApiResponse = unknown;
export type AllowMemberBackApiArg = {
  membershipId: string;
};
export type RequestSignInEmailApiResponse = unknown;
export type RequestSignInEmailApiArg = {
  signInEmailRequest: SignInEmailRequest;
};
export type VerifySignInEmailApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type VerifySignInEmailApiArg = {
  signInEmailVerification: SignInEmailVerification;
};
export type SignInWithProviderApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type SignInWithProviderApiArg = {
  providerCredential: ProviderCredential;
};
export type RevokeCurrentSessionApiResponse = unknown;
export type RevokeCurrentSessionApiArg = void;
export type RevokeOtherSessionsApiResponse = unknown;
export type RevokeOtherSessionsApiArg = void;
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportCreate: ReportCreate;
};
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
export type Role = 'goer' | 'sender';
export type Team = {
  id: string;
  membershipId: string;
  role: Role;
  status: 'active' | 'pending';
  archived: boolean;
  name: string | null;
  goerName: string | null;
  goerAvatarKey: string | null;
  joinedAt: string;
};
export type TeamCreate = {
  name: string;
  displayName: string;
};
export type TeamUpdate = {
  name: string;
};
export type DailyPrayerCount = {
  date: string;
  prayerCount: number;
};
export type TeamSummary = {
  senderCount: number;
  pendingCount: number;
  weeklyPrayerCount: number;
  weeklySenderCount: number;
  dailyPrayerCounts: DailyPrayerCount[];
  inviteUses: number;
  inviteMaxUses: number;
};
export type PrayerEventCreate = {
  id: string;
  teamId: string;
  storyId: string;
  note?: string | null;
  prayedAt: string;
  localDate: string;
};
export type ActivityItem = {
  id: string;
  membershipId: string | null;
  senderName: string | null;
  senderAvatarKey: string | null;
  storyId: string;
  storyTitle: string | null;
  note: string | null;
  prayedAt: string;
};
export type ActivityPage = {
  items: ActivityItem[];
  nextCursor: string | null;
};
export type StoryKind = 'starter' | 'update';
export type Scene =
  'coast' | 'mountains' | 'terraces' | 'desert' | 'savanna' | 'city';
export type MediaType = 'photo' | 'video' | 'none';
export type StoryTemplate = 'introduction' | 'work' | 'needs';
export type Story = {
  id: string;
  teamId: string;
  kind: StoryKind;
  status: 'draft' | 'published';
  title: string;
  steps: string[];
  prayerPrompt: string;
  scene: Scene;
  coverKey: string | null;
  mediaKey: string | null;
  mediaType: MediaType;
  order: number | null;
  template: StoryTemplate | null;
  publishedAt: string | null;
  prayerCount?: number;
  lastPrayedAt?: string | null;
};
export type StoryCreate = {
  status: 'draft' | 'published';
  title: string;
  steps: string[];
  prayerPrompt: string;
  scene: Scene;
  coverKey?: string | null;
  mediaKey?: string | null;
  id: string;
  teamId: string;
  kind: StoryKind;
};
export type StoryUpdate = {
  status: 'draft' | 'published';
  title: string;
  steps: string[];
  prayerPrompt: string;
  scene: Scene;
  coverKey?: string | null;
  mediaKey?: string | null;
};
export type StarterOrder = {
  storyIds: string[];
};
export type Cadence = 'daily' | 'every2' | 'weekly';
export type StretchState = 'active' | 'completed' | 'ended';
export type Stretch = {
  id: string;
  teamId: string;
  startDate: string;
  endDate: string;
  cadence: Cadence;
  reminderTime: string;
  timezone: string;
  snoozedUntil: string | null;
  state: StretchState;
  isAcknowledged: boolean;
  createdAt: string;
};
export type PrayerEvent = {
  id: string;
  teamId: string;
  storyId: string;
  prayedAt: string;
  localDate: string;
};
export type StretchList = {
  stretches: Stretch[];
  prayerEvents: PrayerEvent[];
};
export type StretchCreate = {
  id: string;
  teamId: string;
  startDate: string;
  endDate: string;
  cadence: Cadence;
  reminderTime: string;
  timezone: string;
};
export type StretchUpdate = {
  reminderTime?: string | null;
  timezone?: string | null;
  snoozedUntil?: string | null;
  state?: 'ended' | null;
  isAcknowledged?: boolean | null;
};
export type Profile = {
  id: string;
  email: string | null;
  displayName: string | null;
  avatarKey: string | null;
  hasMembershipHistory: boolean;
};
export type ProfileUpdate = {
  displayName?: string | null;
  avatarKey?: string | null;
};
export type UploadedMedia = {
  key: string;
  mediaType: MediaType;
};
export type MediaPurpose = 'avatar' | 'story';
export type MediaVariant = 'full.jpg' | 'card.jpg' | 'video.mp4';
export type Platform = 'ios' | 'android';
export type PushTokenRegistration = {
  token: string;
  platform: Platform;
};
export type PushMessageKind = 'update' | 'approval';
export type PushMessage = {
  id: string;
  kind: PushMessageKind;
  teamId: string;
  storyId?: string | null;
};
export type PushAcknowledgement = {
  messageIds: string[];
};
export type Invite = {
  code: string;
  url: string;
  uses: number;
  maxUses: number;
  requiresApproval: boolean;
};
export type InviteUpdate = {
  maxUses?: number | null;
  requiresApproval?: boolean | null;
};
export type TeamRelation = 'none' | 'pending' | 'sender' | 'goer';
export type InvitePreview = {
  relation: TeamRelation;
  teamName: string;
  goerName: string;
  requiresApproval: boolean;
  previewToken: string;
};
export type InvitePreviewRequest = {
  code: string;
};
export type RedemptionResult = {
  isNewMembership: boolean;
  team: Team;
};
export type InviteRedemption = {
  code: string;
  previewToken?: string | null;
  displayName?: string | null;
};
export type MembershipStatus = 'active' | 'pending' | 'removed' | 'left';
export type Member = {
  membershipId: string;
  displayName: string;
  avatarKey: string | null;
  status: MembershipStatus;
  joinedAt: string;
};
export type MemberPage = {
  items: Member[];
  nextCursor: string | null;
};
export type MembershipSelection = {
  membershipIds: string[];
};
export type SignInEmailRequest = {
  email: string;
};
export type SignInResponse = {
  token: string;
  profile: Profile;
};
export type SignInEmailVerification = {
  email?: string | null;
  code?: string | null;
  token?: string | null;
};
export type Provider = 'apple' | 'google';
export type ProviderCredential = {
  provider: Provider;
  idToken: string;
  nonce: string;
  authorizationCode?: string | null;
  displayName?: string | null;
};
export type ReportCreate = {
  storyId?: string | null;
  prayerEventId?: string | null;
};
