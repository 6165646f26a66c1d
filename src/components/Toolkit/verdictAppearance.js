import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

/** Badge props for each verdict of the electrical rules. */
export const VERDICT_APPEARANCE = {
  pass: {label: 'Pass', tone: 'success', icon: Check},
  fail: {label: 'Fail', tone: 'error', icon: X},
  unchecked: {label: 'Not checked', tone: 'warning', icon: TriangleAlert},
};
