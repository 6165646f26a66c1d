export const scanScreens = {};

export const scanRootScreens = {};
