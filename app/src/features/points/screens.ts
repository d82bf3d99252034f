export const pointScreens = {};
