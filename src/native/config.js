import Config from 'react-native-config';

export const config = {apiUrl: Config.API_URL};
