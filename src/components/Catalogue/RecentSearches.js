import History from 'lucide-react-native/icons/history';
import Button from '~components/Common/Button';
import Chip from '~components/Common/Chip';
import ChipBar from '~components/Common/ChipBar';

const RecentSearches = ({searches, onSelect, onClear}) => (
  <ChipBar>
    {searches.map(search => (
      <Chip
        key={search}
        role="button"
        icon={History}
        label={search}
        onPress={() => onSelect(search)}
      />
    ))}
    <Button label="Clear recent" variant="plain" isCompact onPress={onClear} />
  </ChipBar>
);

export default RecentSearches;
