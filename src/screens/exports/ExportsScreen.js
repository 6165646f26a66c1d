import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {Keyboard, StyleSheet} from 'react-native';
import Card from '~components/Common/Card';
import ChoiceRow from '~components/Common/ChoiceRow';
import IconTile from '~components/Common/IconTile';
import LabelledField from '~components/Common/LabelledField';
import SegmentedControl from '~components/Common/SegmentedControl';
import SelectField from '~components/Common/SelectField';
import Text from '~components/Common/Text';
import AccessGate from '~containers/layouts/AccessGate';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import ScrollContent from '~containers/layouts/ScrollContent';
import {EXPORT_FORMATS} from '~domain/exports';
import useExportDownload from '~hooks/useExportDownload';
import useExportForm from '~hooks/useExportForm';
import useSession from '~hooks/useSession';
import {spacing} from '~theme/metrics';
import DateRangeFields from './DateRangeFields';
import ExportFooter from './ExportFooter';
import PackageCodeFields from './PackageCodeFields';

const TYPE_OPTIONS = [
  {value: 'invoices', label: 'Invoices'},
  {value: 'catalogue', label: 'Catalogue'},
];

const CONTENTS_BY_TYPE = {
  invoices:
    'One row for each invoice and credit note, with its net amount and VAT. Both dates are included.',
  catalogue:
    'One row for each product, with its code, name, unit, barcode and your price, ex VAT.',
};

const FileContents = ({type}) => (
  <Card accessible style={styles.contents}>
    <IconTile icon={FileSpreadsheet} />
    <Text variant="caption" color="textSecondary" style={styles.contentsText}>
      {CONTENTS_BY_TYPE[type]}
    </Text>
  </Card>
);

const ProductScopeField = ({isBoughtBefore, onChange}) => (
  <LabelledField label="Products">
    <Card role="radiogroup" aria-label="Products" style={styles.choices}>
      <ChoiceRow
        label="Whole catalogue"
        description="Every product, at your prices"
        isSelected={!isBoughtBefore}
        onPress={() => onChange(false)}
      />
      <ChoiceRow
        label="Bought before"
        description="Only what your account has ordered"
        isSelected={isBoughtBefore}
        onPress={() => onChange(true)}
      />
    </Card>
  </LabelledField>
);

const ExportsScreen = () => {
  const {isLinked} = useSession();
  const download = useExportDownload();
  const form = useExportForm(download.resetExport);
  const {type, format, errors} = form;

  const generateExport = () => {
    Keyboard.dismiss();
    const request = form.buildRequest();
    if (request) {
      download.startExport(request);
    }
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Exports" subtitle="CSV files for your accounts" />
      }
      footer={
        isLinked && (
          <ExportFooter download={download} onGenerate={generateExport} />
        )
      }>
      <AccessGate purpose="export your invoices and prices">
        <ScrollContent>
          <SegmentedControl
            label="What to export"
            options={TYPE_OPTIONS}
            value={type}
            onChange={form.changeType}
          />
          {type === 'invoices' ? (
            <DateRangeFields
              range={form.range}
              errors={errors}
              onChange={form.changeRange}
            />
          ) : (
            <ProductScopeField
              isBoughtBefore={form.isBoughtBefore}
              onChange={form.changeIsBoughtBefore}
            />
          )}
          <SelectField
            label="Format"
            options={EXPORT_FORMATS[type]}
            value={format.value}
            hint={format.description}
            onChange={form.changeFormat}
          />
          {format.codeFields && (
            <PackageCodeFields
              format={format}
              codes={form.codes}
              errors={errors}
              onChange={form.changeCodes}
            />
          )}
          <FileContents type={type} />
        </ScrollContent>
      </AccessGate>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  contents: {alignItems: 'center', flexDirection: 'row', gap: spacing.gap},
  contentsText: {flex: 1},
  choices: {gap: 0, padding: spacing.tight},
});

export default ExportsScreen;
