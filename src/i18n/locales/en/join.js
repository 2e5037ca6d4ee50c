const inviteCodeField = {
  label: 'Invite code',
  incomplete: 'A code has 8 letters and numbers. This one has {{count}}.',
  invalidCharacters:
    'Check the {{characters}}. Codes only use the letters A to Z and the numbers 2 to 9.',
  rejections: {
    tooLong: 'That was too long. A code has just 8 letters and numbers.',
    empty: "There's nothing to paste. Copy the code or its link first.",
    linkWithoutCode:
      "That link doesn't hold a whole invite code. Copy it again, or type the code.",
    textWithoutCode:
      "We couldn't find a code in that text. Look for 8 letters and numbers.",
  },
};

const joinScreen = {
  title: 'Join a team',
  instruction: 'Enter the code your goer gave you',
  enteredCode: 'Your invite code',
  scan: 'Scan QR',
  paste: 'Paste',
  helpTitle: 'No code yet?',
  helpMessage:
    'Your goer is the person you pray for. Ask them for their invite card or link.',
  checking: 'Checking your code…',
  lookalikes_one:
    'Check the {{characters}} against your invite. Codes never use it.',
  lookalikes_other:
    'Check the {{characters}} against your invite. Codes never use them.',
  checkAgain: 'Check this code again',
  clearCode: 'Start over',
  failureTitles: {
    failed: "We couldn't check it",
    offline: 'Joining needs a connection',
    rateLimited: 'Too many tries',
  },
  offlineMessage: "We'll check this code as soon as you're back online.",
};

const invitePreview = {
  none: {
    title: "You're invited",
    message: '{{goerName}} invited you to pray',
    action: 'Join',
  },
  sender: {
    title: 'Welcome back',
    message: "You're already on this team, praying with {{goerName}}.",
    action: 'Go to Covers',
  },
  pending: {
    title: 'Almost there',
    message:
      "You've asked to join. The stories will open once {{goerName}} lets you in.",
    action: 'Go to Covers',
  },
  goer: {
    title: 'Your own team',
    message: 'This is your own code. Share it with people who will pray.',
    action: 'Go to my team',
  },
  changeCode: 'Use another code',
  privateNotes: "Other supporters can't see your notes",
  approvalRequired:
    '{{goerName}} approves each person, so you may have a short wait.',
  nameHint: 'So your goer knows who is praying.',
  offline: "Joining needs a connection. Try again once you're back online.",
  joinedTitle: "You're on the team",
  joinedMessage: 'Open the cover to read your first story.',
  requestedTitle: "You've asked to join",
  requestedMessage: "The stories will open once you're approved.",
};

const scanner = {
  instruction: 'Fit the QR code inside the frame.',
  unrecognizedCode:
    "That QR code isn't an Alongside invite. Try the one from your goer.",
  turnTorchOn: 'Turn on the light',
  turnTorchOff: 'Turn off the light',
  typeCode: 'Type the code',
  undetermined: {
    title: 'Scan your invite',
    message:
      'Allow the camera, so it can read the square code on your invite. No picture is kept.',
    action: 'Continue',
  },
  denied: {
    title: 'The camera is off',
    message:
      "Type your code here, or allow the camera in your phone's settings.",
    action: 'Open Settings',
  },
  unavailable: {
    title: "The camera isn't available",
    message: 'You can type your code here instead.',
    action: 'Try the camera again',
  },
};

export const join = {
  inviteCodeField,
  invitePreview,
  join: joinScreen,
  scanner,
};
