import useSession from './useSession';

/** Returns the API client, which is the first argument of every service. */
const useApi = () => useSession().manager.api;

export default useApi;
