import {fetchCategories} from '~services/catalogueService';
import useApi from './useApi';
import {useScreenQuery} from './useScreenQuery';

const CATEGORIES_STALE_TIME_MS = 10 * 60 * 1000;

const useCategories = () => {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['categories'],
    queryFn: () => fetchCategories(api),
    meta: {isPublic: true, isEssential: true},
    staleTime: CATEGORIES_STALE_TIME_MS,
  });
};

export default useCategories;
