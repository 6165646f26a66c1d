import {createContext} from 'react';
import {lightColors} from '~theme/colors';

const ColorsContext = createContext(lightColors);

export default ColorsContext;
