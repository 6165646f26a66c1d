import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import FieldMessage from '~components/Common/FieldMessage';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import useAvailability from '~hooks/useAvailability';
import useBranches from '~hooks/useBranches';
import useColors from '~hooks/useColors';
import useFieldReveal from '~hooks/useFieldReveal';
import useOpeningStatus from '~hooks/useOpeningStatus';
import {spacing} from '~theme/metrics';
import BranchSheet from './BranchSheet';

const describeBranch = (branch, badge, status) => ({
  title: branch.name,
  subtitle: badge
    ? `${badge.label} · ${status.summary}`
    : status.summary.replace(/^./, letter => letter.toUpperCase()),
});

const describeMissingBranch = (storeId, hasLoaded) => {
  if (storeId && !hasLoaded) {
    return {title: 'The branch you last chose', subtitle: 'Not loaded yet'};
  }
  return {
    title: 'Choose a branch',
    subtitle: storeId ? 'Your last one is no longer listed' : 'To collect from',
  };
};

/**
 * The branch to collect from, with the stock of the `{productId, qty}` lines.
 * While `storeId` is empty, it reports the user's branch through `onChange`.
 */
const CollectionBranchField = ({
  storeId,
  lines,
  error,
  disabled = false,
  onChange,
}) => {
  const colors = useColors();
  const {query, branches, userBranch, chooseBranch} = useBranches();
  const getBadge = useAvailability(lines);
  const {fieldRef} = useFieldReveal(error);
  const [isOpen, setIsOpen] = useState(false);
  const branch = branches.find(({id}) => id === storeId);
  const status = useOpeningStatus(branch);
  const description = branch
    ? describeBranch(branch, getBadge(storeId), status)
    : describeMissingBranch(storeId, Boolean(query.data));

  const defaultStoreId = storeId || disabled ? null : userBranch?.id;
  const selectDefault = useEffectEvent(() => onChange(defaultStoreId));
  useEffect(() => {
    if (defaultStoreId) {
      selectDefault();
    }
  }, [defaultStoreId]);

  // A user with no location is then not asked again, for stock or for a quote.
  const selectBranch = selectedStoreId => {
    onChange(selectedStoreId);
    if (!userBranch) {
      chooseBranch(selectedStoreId);
    }
  };

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <RowGroup style={Boolean(error) && {borderColor: colors.error}}>
        <LinkRow
          icon={Store}
          {...description}
          accessibilityHint="Changes the branch to collect from"
          disabled={disabled}
          chevron={disabled ? null : ChevronRight}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <FieldMessage error={error} />
      <BranchSheet
        isOpen={isOpen}
        title="Collect from"
        storeId={storeId}
        getBadge={getBadge}
        onChange={selectBranch}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.tight},
});

export default CollectionBranchField;
