export const signIn = {
  welcome: {
    // The no-break spaces make it wrap between the sentences.
    tagline: 'Know their story. Pray\u00A0with\u00A0them.',
    inviteTitle: 'Your invite is waiting',
    inviteMessage: 'Continue below to open it.',
    continueWith: {
      email: 'Continue with email',
      apple: 'Continue with Apple',
      google: 'Continue with Google',
    },
    agreement: 'By continuing, you agree to our terms.',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  emailEntry: {
    title: "What's your email?",
    message:
      "New or returning, we'll email you a number to sign in with. There's no password.",
    label: 'Email address',
    hint: 'No one on your teams sees this.',
    malformed: 'Check that address. It should look like name@example.org.',
    submit: 'Continue',
    enterExistingCode: 'I already have a number',
  },
  signInCode: {
    title: 'Check your email',
    instruction: 'Type the 6-digit number we sent to:',
    label: '6-digit number',
    hint: "You can also tap the email's link on this phone. Nothing yet? Look in your spam folder.",
    verifying: 'Signing you in…',
    tooLong: 'That has too many digits. The number in the email has 6.',
    resend: 'Send it again',
    resentTitle: 'A new email is on its way',
    resentMessage: 'Only the newest number works.',
    changeAddress: 'Use another address',
  },
  signInLink: {
    pending: { title: 'Signing you in', message: 'This only takes a moment.' },
    failed: { title: 'Not signed in yet' },
    refused: {
      title: 'That link has expired',
      message:
        'A link works once, for 15 minutes, and only from the newest email.',
    },
    requestEmail: 'Get a new email',
    alreadySignedInTitle: "You're already signed in",
    alreadySignedInMessage:
      'To use another account, sign out in Settings, then tap the link again.',
  },
  choosePath: {
    title: 'Welcome',
    question: 'What brings you here?',
    senderTitle: 'I have an invite',
    senderMessage:
      'Join as a sender: someone who supports and prays from home.',
    goerTitle: "I'm on the field",
    goerMessage: 'Start a team as a goer: someone who serves in mission work.',
  },
};
