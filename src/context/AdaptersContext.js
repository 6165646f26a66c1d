import {createContext} from 'react';

const AdaptersContext = createContext(null);

export default AdaptersContext;
