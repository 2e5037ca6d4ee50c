/** A trailing comment lists the route's params. */
export const ROUTES = {
  welcome: 'Welcome',
  emailEntry: 'EmailEntry',
  signInCode: 'SignInCode', // email
  signInLink: 'SignInLink',
  sessionError: 'SessionError',

  // The two paths for a new account, and the tabs for any other.
  home: 'Home',
  covers: 'Covers',
  stretches: 'Stretches',
  teamHome: 'TeamHome',
  prayerActivity: 'PrayerActivity', // storyId?
  settings: 'Settings',

  // Settings as a stack screen, for an account that has no tabs yet.
  account: 'Account',
  profile: 'Profile',
  help: 'Help',
  deleteAccount: 'DeleteAccount',

  join: 'Join', // code?
  scanner: 'Scanner',
  invite: 'Invite',
  inviteQr: 'InviteQr', // includesNames
  inviteCard: 'InviteCard', // includesNames
  members: 'Members', // status?

  storyWalk: 'StoryWalk', // teamId, storyId?
  storyList: 'StoryList', // teamId
  storyPreview: 'StoryPreview', // story, localMedia?

  stretchSetup: 'StretchSetup', // teamId
  stretch: 'Stretch', // teamId
  stretchCompleted: 'StretchCompleted', // teamId
  notificationPermission: 'NotificationPermission', // teamId?, when a stretch prompts it

  createTeam: 'CreateTeam',
  senderHistory: 'SenderHistory', // membershipId
  storyFilter: 'StoryFilter', // storyId?

  starterSet: 'StarterSet',
  storyEditor: 'StoryEditor', // storyId?
  updates: 'Updates',
  updateComposer: 'UpdateComposer', // storyId?
  videoRecorder: 'VideoRecorder', // storyId
};
