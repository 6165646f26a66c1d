import AccountScreen from '~screens/account/AccountScreen';

export const accountScreens = {Account: AccountScreen};

export const orderingScreens = {};
