import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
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

const describeBranch = (badge, status) =>
  badge
    ? `${badge.label} · ${status.summary}`
    : status.summary.replace(/^./, letter => letter.toUpperCase());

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
  const {branches, userBranch} = useBranches();
  const getBadge = useAvailability(lines);
  const {fieldRef} = useFieldReveal(error);
  const [isOpen, setIsOpen] = useState(false);
  const branch = branches.find(({id}) => id === storeId);
  const status = useOpeningStatus(branch);
  const badge = getBadge(storeId);

  const defaultStoreId = storeId || disabled ? null : userBranch?.id;
  const selectDefault = useEffectEvent(() => onChange(defaultStoreId));
  useEffect(() => {
    if (defaultStoreId) {
      selectDefault();
    }
  }, [defaultStoreId]);

  const openSheet = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <RowGroup style={Boolean(error) && {borderColor: colors.error}}>
        <LinkRow
          icon={Store}
          title={branch?.name ?? 'Choose a branch'}
          subtitle={
            branch ? describeBranch(badge, status) : 'Where you will collect'
          }
          accessibilityHint="Changes the branch to collect from"
          disabled={disabled}
          chevron={disabled ? null : ChevronRight}
          onPress={openSheet}
        />
      </RowGroup>
      <FieldMessage error={error} />
      <BranchSheet
        isOpen={isOpen}
        title="Collect from"
        storeId={storeId}
        getBadge={getBadge}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.tight},
});

export default CollectionBranchField;
