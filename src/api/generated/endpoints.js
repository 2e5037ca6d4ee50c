// Generated from server/openapi.json by `npm run generate`. Do not edit.
import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'health',
  'teams',
  'stories',
  'profile',
  'activity',
  'invites',
  'memberships',
  'stretches',
  'media',
  'push',
  'codes',
  'auth',
  'reports',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getReadiness: build.query({
        query: () => ({ url: `/ready` }),
        providesTags: ['health'],
      }),
      listTeams: build.query({
        query: () => ({ url: `/teams` }),
        providesTags: ['teams'],
      }),
      createTeam: build.mutation({
        query: (queryArg) => ({
          url: `/teams`,
          method: 'POST',
          body: queryArg.teamCreate,
        }),
        invalidatesTags: ['teams', 'stories', 'profile'],
      }),
      renameTeam: build.mutation({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}`,
          method: 'PATCH',
          body: queryArg.teamUpdate,
        }),
        invalidatesTags: ['teams'],
      }),
      getTeamSummary: build.query({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/summary`,
          params: {
            timezone: queryArg.timezone,
          },
        }),
        providesTags: ['teams', 'activity', 'invites', 'memberships'],
      }),
      createPrayerEvent: build.mutation({
        query: (queryArg) => ({
          url: `/events`,
          method: 'POST',
          body: queryArg.prayerEventCreate,
        }),
        invalidatesTags: ['activity'],
      }),
      listActivity: build.query({
        query: (queryArg) => ({
          url: `/activity`,
          params: {
            teamId: queryArg.teamId,
            storyId: queryArg.storyId,
            membershipId: queryArg.membershipId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['activity'],
      }),
      listStories: build.query({
        query: () => ({ url: `/stories` }),
        providesTags: ['stories'],
      }),
      createStory: build.mutation({
        query: (queryArg) => ({
          url: `/stories`,
          method: 'POST',
          body: queryArg.storyCreate,
        }),
        invalidatesTags: ['stories'],
      }),
      updateStory: build.mutation({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.storyId))}`,
          method: 'PUT',
          body: queryArg.storyUpdate,
        }),
        invalidatesTags: ['stories'],
      }),
      deleteStory: build.mutation({
        query: (queryArg) => ({
          url: `/stories/${encodeURIComponent(String(queryArg.storyId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['stories'],
      }),
      reorderStarterStories: build.mutation({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/starter-order`,
          method: 'PUT',
          body: queryArg.starterOrder,
        }),
        invalidatesTags: ['stories'],
      }),
      listStretches: build.query({
        query: () => ({ url: `/stretches` }),
        providesTags: ['stretches'],
      }),
      createStretch: build.mutation({
        query: (queryArg) => ({
          url: `/stretches`,
          method: 'POST',
          body: queryArg.stretchCreate,
        }),
        invalidatesTags: ['stretches'],
      }),
      updateStretch: build.mutation({
        query: (queryArg) => ({
          url: `/stretches/${encodeURIComponent(String(queryArg.stretchId))}`,
          method: 'PATCH',
          body: queryArg.stretchUpdate,
        }),
        invalidatesTags: ['stretches'],
      }),
      getProfile: build.query({
        query: () => ({ url: `/me` }),
        providesTags: ['profile'],
      }),
      deleteAccount: build.mutation({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['profile'],
      }),
      updateProfile: build.mutation({
        query: (queryArg) => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ['profile'],
      }),
      uploadMedia: build.mutation({
        query: (queryArg) => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.body,
          params: {
            purpose: queryArg.purpose,
          },
        }),
        invalidatesTags: ['media'],
      }),
      getMedia: build.query({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.key))}/${encodeURIComponent(String(queryArg.variant))}`,
        }),
        providesTags: ['media'],
      }),
      registerPushToken: build.mutation({
        query: (queryArg) => ({
          url: `/push/token`,
          method: 'PUT',
          body: queryArg.pushTokenRegistration,
        }),
        invalidatesTags: ['push'],
      }),
      listPushMessages: build.query({
        query: () => ({ url: `/push/messages` }),
        providesTags: ['push'],
      }),
      acknowledgePushMessages: build.mutation({
        query: (queryArg) => ({
          url: `/push/messages/acknowledge`,
          method: 'POST',
          body: queryArg.pushAcknowledgement,
        }),
        invalidatesTags: ['push'],
      }),
      getInvite: build.query({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/invite`,
        }),
        providesTags: ['invites', 'memberships', 'stories'],
      }),
      updateInvite: build.mutation({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/invite`,
          method: 'PATCH',
          body: queryArg.inviteUpdate,
        }),
        invalidatesTags: ['invites'],
      }),
      regenerateInvite: build.mutation({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/invite/regenerate`,
          method: 'POST',
        }),
        invalidatesTags: ['invites'],
      }),
      previewInviteCode: build.mutation({
        query: (queryArg) => ({
          url: `/codes/preview`,
          method: 'POST',
          body: queryArg.invitePreviewRequest,
        }),
        invalidatesTags: ['codes'],
      }),
      redeemInviteCode: build.mutation({
        query: (queryArg) => ({
          url: `/codes/redeem`,
          method: 'POST',
          body: queryArg.inviteRedemption,
        }),
        invalidatesTags: ['codes', 'stories', 'teams', 'profile'],
      }),
      listMembers: build.query({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/members`,
          params: {
            status: queryArg.status,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['memberships'],
      }),
      approveMembers: build.mutation({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/members/approve`,
          method: 'POST',
          body: queryArg.membershipSelection,
        }),
        invalidatesTags: ['memberships'],
      }),
      declineMembers: build.mutation({
        query: (queryArg) => ({
          url: `/teams/${encodeURIComponent(String(queryArg.teamId))}/members/decline`,
          method: 'POST',
          body: queryArg.membershipSelection,
        }),
        invalidatesTags: ['memberships'],
      }),
      getMember: build.query({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.membershipId))}`,
        }),
        providesTags: ['memberships'],
      }),
      endMembership: build.mutation({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.membershipId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['memberships', 'teams'],
      }),
      allowMemberBack: build.mutation({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.membershipId))}/allow-back`,
          method: 'POST',
        }),
        invalidatesTags: ['memberships'],
      }),
      requestSignInEmail: build.mutation({
        query: (queryArg) => ({
          url: `/auth/email`,
          method: 'POST',
          body: queryArg.signInEmailRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifySignInEmail: build.mutation({
        query: (queryArg) => ({
          url: `/auth/email/verify`,
          method: 'POST',
          body: queryArg.signInEmailVerification,
        }),
        invalidatesTags: ['auth'],
      }),
      signInWithProvider: build.mutation({
        query: (queryArg) => ({
          url: `/auth/oauth`,
          method: 'POST',
          body: queryArg.providerCredential,
        }),
        invalidatesTags: ['auth'],
      }),
      revokeCurrentSession: build.mutation({
        query: () => ({ url: `/auth/sessions/current`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      revokeOtherSessions: build.mutation({
        query: () => ({ url: `/auth/sessions/others`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      createReport: build.mutation({
        query: (queryArg) => ({
          url: `/reports`,
          method: 'POST',
          body: queryArg.reportCreate,
        }),
        invalidatesTags: ['reports'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useListTeamsQuery,
  useCreateTeamMutation,
  useRenameTeamMutation,
  useGetTeamSummaryQuery,
  useCreatePrayerEventMutation,
  useListActivityQuery,
  useListStoriesQuery,
  useCreateStoryMutation,
  useUpdateStoryMutation,
  useDeleteStoryMutation,
  useReorderStarterStoriesMutation,
  useListStretchesQuery,
  useCreateStretchMutation,
  useUpdateStretchMutation,
  useGetProfileQuery,
  useDeleteAccountMutation,
  useUpdateProfileMutation,
  useUploadMediaMutation,
  useGetMediaQuery,
  useRegisterPushTokenMutation,
  useListPushMessagesQuery,
  useAcknowledgePushMessagesMutation,
  useGetInviteQuery,
  useUpdateInviteMutation,
  useRegenerateInviteMutation,
  usePreviewInviteCodeMutation,
  useRedeemInviteCodeMutation,
  useListMembersQuery,
  useApproveMembersMutation,
  useDeclineMembersMutation,
  useGetMemberQuery,
  useEndMembershipMutation,
  useAllowMemberBackMutation,
  useRequestSignInEmailMutation,
  useVerifySignInEmailMutation,
  useSignInWithProviderMutation,
  useRevokeCurrentSessionMutation,
  useRevokeOtherSessionsMutation,
  useCreateReportMutation,
} = injectedRtkApi;
