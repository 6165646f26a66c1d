import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import {StyleSheet, View} from 'react-native';
import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import OfflineActionNotice from '~components/Common/OfflineActionNotice';
import Text from '~components/Common/Text';
import useIsOnline from '~hooks/useIsOnline';
import {spacing} from '~theme/metrics';
import formatCount from '~utils/formatCount';

const describeProgress = receivedBytes => {
  if (receivedBytes === 0) {
    return 'Preparing your file…';
  }
  return receivedBytes < 1e6
    ? `${Math.ceil(receivedBytes / 1e3)} kB downloaded`
    : `${(receivedBytes / 1e6).toFixed(1)} MB downloaded`;
};

const ExportProgress = ({receivedBytes, onCancel}) => (
  <View style={styles.progress}>
    <Text
      role="progressbar"
      aria-label={describeProgress(receivedBytes)}
      variant="label"
      style={styles.progressText}>
      {describeProgress(receivedBytes)}
    </Text>
    <Button label="Cancel" variant="plain" isCompact onPress={onCancel} />
  </View>
);

const ExportResult = ({result}) =>
  result.rowCount === 0 ? (
    <Notice tone="info" message="Nothing to export" />
  ) : (
    <Notice
      tone="success"
      icon={CircleCheck}
      message={`Exported ${formatCount(result.rowCount, 'row')}`}
    />
  );

const ExportFooter = ({download, onGenerate}) => {
  const isOnline = useIsOnline();
  const {isGenerating, result, errorMessage} = download;
  return (
    <>
      {isGenerating && (
        <ExportProgress
          receivedBytes={download.receivedBytes}
          onCancel={download.resetExport}
        />
      )}
      {result && <ExportResult result={result} />}
      {isOnline && Boolean(errorMessage) && <Notice message={errorMessage} />}
      {!isOnline && <OfflineActionNotice />}
      <Button
        label="Generate"
        icon={Download}
        disabled={!isOnline}
        isBusy={isGenerating}
        onPress={onGenerate}
      />
    </>
  );
};

const styles = StyleSheet.create({
  progress: {alignItems: 'center', flexDirection: 'row', gap: spacing.small},
  progressText: {flex: 1},
});

export default ExportFooter;
