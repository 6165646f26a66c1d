import {addRecentSearch} from '~domain/productSearch';
import {useUserPreference} from './usePreference';

const NO_SEARCHES = [];

const useRecentSearches = () => {
  const [recentSearches, setRecentSearches] = useUserPreference(
    'recentSearches',
    NO_SEARCHES,
  );
  return {
    recentSearches,
    saveSearch: search => {
      if (search && search !== recentSearches[0]) {
        setRecentSearches(addRecentSearch(recentSearches, search));
      }
    },
    clearSearches: () => setRecentSearches(NO_SEARCHES),
  };
};

export default useRecentSearches;
