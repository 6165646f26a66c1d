import {useContext} from 'react';
import AdaptersContext from '~context/AdaptersContext';

/** Returns the platform adapters that the entry point passed to App. */
const useAdapters = () => useContext(AdaptersContext);

export default useAdapters;
