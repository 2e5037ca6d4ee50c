export const inviteScreens = [];
