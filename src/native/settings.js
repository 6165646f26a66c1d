import {Linking} from 'react-native';

export const settings = {openSettings: () => Linking.openSettings()};
