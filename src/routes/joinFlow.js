export const joinScreens = [];

export function usePendingInviteNavigation(navigation) {}
