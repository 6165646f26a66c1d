export const listScreens = {};

export const listRootScreens = {};
