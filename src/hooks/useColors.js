import {useContext} from 'react';
import ColorsContext from '~context/ColorsContext';

/** Returns the palette of the system's colour scheme. */
const useColors = () => useContext(ColorsContext);

export default useColors;
