export const billingScreens = {};

export const billingRootScreens = {};
