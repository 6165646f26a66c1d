import {useState} from 'react';
import useDebouncedValue from './useDebouncedValue';

const DEBOUNCE_MS = 250;

/** Returns a search field's text, and the trimmed, debounced `search` to send. */
const useSearchText = () => {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), DEBOUNCE_MS);

  return {searchText, setSearchText, search};
};

export default useSearchText;
