export const authoringScreens = [];
