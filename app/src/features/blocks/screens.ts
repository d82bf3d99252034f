export const blockScreens = {};
