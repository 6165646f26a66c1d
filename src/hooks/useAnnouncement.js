import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

// Live results change on each keystroke; only the settled value is announced.
const DEBOUNCE_MS = 600;

/** Announces `message` to a screen reader whenever it changes. */
const useAnnouncement = message => {
  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
};

export default useAnnouncement;
