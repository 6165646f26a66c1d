import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import Share from 'lucide-react-native/icons/share';
import Badge from '~components/Common/Badge';
import Button from '~components/Common/Button';
import Heading from '~components/Common/Heading';
import RowGroup from '~components/Common/RowGroup';
import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {spacing} from '~theme/metrics';
import {VERDICT_APPEARANCE} from './verdictAppearance';

const Section = ({title, verdict, lines}) => (
  <View accessible style={styles.section}>
    <SplitRow>
      <Text weight="medium">{title}</Text>
      {verdict && <Badge {...VERDICT_APPEARANCE[verdict]} />}
    </SplitRow>
    {lines.map(line => (
      <Text key={line} variant="caption" color="textSecondary">
        {line}
      </Text>
    ))}
  </View>
);

const Working = memo(({report, onShare}) => (
  <>
    <SplitRow>
      <Heading>Working</Heading>
      <Button
        label="Share"
        icon={Share}
        variant="outline"
        isCompact
        onPress={onShare}
      />
    </SplitRow>
    <RowGroup>
      <Section title="Why this size" lines={[report.decision]} />
      {report.checks.map(({id, label, verdict, working}) => (
        <Section key={id} title={label} verdict={verdict} lines={working} />
      ))}
      <Section title="Assumptions" lines={report.assumptions} />
    </RowGroup>
  </>
));

/**
 * Each check's working, then what the result assumes and leaves out. It is long
 * and below the inputs, so a keystroke paints the result first.
 */
const SizingWorking = ({report, onShare}) => {
  const deferredReport = useDeferredValue(report);
  return (
    deferredReport && <Working report={deferredReport} onShare={onShare} />
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.tight, paddingVertical: spacing.gap},
});

export default SizingWorking;
