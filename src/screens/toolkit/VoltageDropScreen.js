import {Keyboard, StyleSheet} from 'react-native';
import Cable from 'lucide-react-native/icons/cable';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Button from '~components/Common/Button';
import LinkRow from '~components/Common/LinkRow';
import RowGroup from '~components/Common/RowGroup';
import SelectField from '~components/Common/SelectField';
import Text from '~components/Common/Text';
import CableField from '~components/Toolkit/CableField';
import FieldRow from '~components/Toolkit/FieldRow';
import RevealedNotice from '~components/Toolkit/RevealedNotice';
import RunFields from '~components/Toolkit/RunFields';
import VoltageDropBody from '~components/Toolkit/VoltageDropBody';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {describeCableSource, getCableSpecs} from '~domain/electrical/cables';
import {formatSize} from '~domain/electrical/figures';
import {NO_SIZE_MESSAGE} from '~domain/electrical/voltageDrop';
import useVoltageDrop from '~hooks/useVoltageDrop';

const getSuggestionNotice = ({suggestion, inputs}) =>
  ({
    found: {
      tone: 'info',
      message: `${formatSize(inputs.sizeMm2)} is the smallest size that passes. It allows for no breaker or derating.`,
    },
    none: {tone: 'error', message: NO_SIZE_MESSAGE},
    incomplete: {tone: 'warning', message: 'Fill in the fields above first'},
  })[suggestion];

const VoltageDropScreen = ({navigation}) => {
  const form = useVoltageDrop();
  const {inputs, errors, run, result, changeInputs} = form;

  const handleSuggest = () => {
    Keyboard.dismiss();
    form.applySuggestedSize();
  };

  const openCableSizing = () => {
    form.copyToCableSizing();
    navigation.navigate('CableSizing');
  };

  return (
    <ScreenLayout header={<ScreenHeader title="Voltage drop" />}>
      <VoltageDropBody errors={errors} run={run} result={result}>
        <RunFields form={form} />
        <CableField form={form} />
        <FieldRow minColumnWidth={150} style={styles.sizeRow}>
          <SelectField
            label="Size"
            options={getCableSpecs(inputs).map(({sizeMm2, ratingA, mVAm}) => ({
              value: sizeMm2,
              label: `${formatSize(sizeMm2)} · ${ratingA} A`,
              description: `${mVAm} mV/A/m`,
            }))}
            value={inputs.sizeMm2}
            error={errors.sizeMm2}
            onChange={sizeMm2 => changeInputs({sizeMm2})}
          />
          <Button
            label="Suggest size"
            icon={WandSparkles}
            variant="outline"
            onPress={handleSuggest}
          />
        </FieldRow>
        {form.suggestion && <RevealedNotice {...getSuggestionNotice(form)} />}
        <RowGroup>
          <LinkRow
            icon={Cable}
            title="Size the full circuit"
            subtitle="Adds the breaker, derating and Zs"
            onPress={openCableSizing}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary">
          {describeCableSource(inputs)}
        </Text>
      </VoltageDropBody>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  sizeRow: {alignItems: 'flex-end'},
});

export default VoltageDropScreen;
