export const branchScreens = {};
