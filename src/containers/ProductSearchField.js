import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import SearchField from '~components/Common/SearchField';

const DEBOUNCE_MS = 200;

/**
 * Holds the typed text, so that a keystroke re-renders nothing else, and passes
 * it to `onSearch` when typing pauses. `ref` has `setSearch(text)` and `focus()`.
 */
const ProductSearchField = ({
  ref,
  initialSearch = '',
  onSearch,
  onSubmit,
  ...props
}) => {
  const [text, setText] = useState(initialSearch);
  const inputRef = useRef(null);
  const reportSearch = useEffectEvent(() => onSearch(text.trim()));

  useEffect(() => {
    const timer = setTimeout(() => reportSearch(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const setSearch = nextText => {
    setText(nextText);
    onSearch(nextText.trim());
  };
  useImperativeHandle(ref, () => ({
    setSearch,
    focus: () => inputRef.current.focus(),
  }));

  return (
    <SearchField
      ref={inputRef}
      label="Search by name, code or “2.5 t&e”"
      placeholder="Name, code or “2.5 t&e”"
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => {
        setSearch(text);
        onSubmit?.(text.trim());
      }}
      {...props}
    />
  );
};

export default ProductSearchField;
