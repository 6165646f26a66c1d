export const catalogueScreens = {};

export const productScreens = {};
