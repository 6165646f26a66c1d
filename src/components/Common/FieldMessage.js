import useAnnouncement from '~hooks/useAnnouncement';
import Text from './Text';

/** The line under a field: its announced error, else its hint. */
const FieldMessage = ({error, hint}) => {
  useAnnouncement(error);
  if (!error && !hint) {
    return null;
  }
  return (
    <Text variant="caption" color={error ? 'error' : 'textSecondary'}>
      {error || hint}
    </Text>
  );
};

export default FieldMessage;
