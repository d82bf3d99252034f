export const friendScreens = {};
