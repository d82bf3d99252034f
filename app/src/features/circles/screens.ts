export const circleScreens = {};
