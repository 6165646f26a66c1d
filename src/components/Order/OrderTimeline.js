import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import Icon from '~components/Common/Icon';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {buildTimeline} from '~domain/orderStatus';
import useColors from '~hooks/useColors';
import {radius, spacing} from '~theme/metrics';
import {formatDateTime} from '~utils/dates';

const MARKER_SIZE = 22;

const TimelineStep = ({step, nextStep}) => {
  const colors = useColors();
  const {status, label, occurredAt} = step;
  const isCancelled = status === 'cancelled';
  const isCurrent = occurredAt && !nextStep?.occurredAt;
  const markerColor = isCancelled ? colors.error : colors.success;
  const connectorColor = nextStep?.occurredAt ? colors.success : colors.border;

  return (
    <View accessible style={styles.step}>
      <View style={styles.rail}>
        {occurredAt ? (
          <View style={[styles.marker, {backgroundColor: markerColor}]}>
            <Icon
              glyph={isCancelled ? X : Check}
              color="surface"
              size={14}
              strokeWidth={3}
            />
          </View>
        ) : (
          <View
            style={[styles.marker, styles.empty, {borderColor: colors.border}]}
          />
        )}
        {nextStep && (
          <View style={[styles.connector, {backgroundColor: connectorColor}]} />
        )}
      </View>
      <SplitRow style={[styles.text, nextStep && styles.textAboveNext]}>
        <Text
          weight={isCurrent ? 'semibold' : 'regular'}
          color={occurredAt ? 'text' : 'textSecondary'}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {occurredAt ? formatDateTime(occurredAt) : 'To come'}
        </Text>
      </SplitRow>
    </View>
  );
};

const OrderTimeline = ({order}) => (
  <View style={styles.timeline}>
    {buildTimeline(order).map((step, index, steps) => (
      <TimelineStep key={index} step={step} nextStep={steps[index + 1]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  timeline: {marginTop: spacing.small},
  step: {flexDirection: 'row', gap: spacing.gap},
  rail: {alignItems: 'center'},
  marker: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  empty: {borderWidth: 2},
  connector: {flex: 1, width: 2},
  text: {flex: 1, rowGap: 0},
  textAboveNext: {paddingBottom: spacing.gutter},
});

export default OrderTimeline;
