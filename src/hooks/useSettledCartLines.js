import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';

const DEBOUNCE_MS = 500;

/** Returns the cart's lines, without re-rendering on each step of a quantity. */
const useSettledCartLines = () => {
  const store = useStore();
  const [lines, setLines] = useState(store.getState().cart.lines);

  useEffect(() => {
    let timer;
    const scheduleUpdate = () => {
      clearTimeout(timer);
      timer = setTimeout(
        () => setLines(store.getState().cart.lines),
        DEBOUNCE_MS,
      );
    };
    scheduleUpdate();
    const unsubscribe = store.subscribe(scheduleUpdate);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);

  return lines;
};

export default useSettledCartLines;
