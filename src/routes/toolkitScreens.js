export const toolkitScreens = {};
