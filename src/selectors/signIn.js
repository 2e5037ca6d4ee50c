export const selectEmailRequest = (state) => state.signIn.emailRequest;

export const selectLinkAttempt = (state) => state.signIn.linkAttempt;

export const selectAppleDisplayName = (state) => state.signIn.appleDisplayName;
