import Button from '~components/Common/Button';
import Text from '~components/Common/Text';
import {CABLE_TYPES} from '~domain/electrical/cables';
import {CHECK_LABELS} from '~domain/electrical/cableSizingReport';
import {formatSize} from '~domain/electrical/figures';
import {NO_SIZE_MESSAGE} from '~domain/electrical/voltageDrop';
import CalculatorBody from './CalculatorBody';
import CheckRow from './CheckRow';
import ResultFigure from './ResultFigure';
import ResultMessage from './ResultMessage';
import {getPrompt} from './getPrompt';
import {VERDICT_APPEARANCE} from './verdictAppearance';

// Minimum size joins these only when it decides the size.
const MAIN_CHECK_IDS = ['capacity', 'drop', 'zs'];

const REFUSAL_TITLES = {
  breaker: 'Breaker too small',
  cable: 'Cable not in the tables',
  circuitCount: 'Grouping not in the tables',
  circuitType: 'Not a valid ring final',
  insulationLengthMm: 'Not rated in insulation',
  temperatureC: 'Too hot for this cable',
  zeOhms: 'Ze too high for this breaker',
};

const getBlankProps = ({errors}) => ({
  headline: <ResultMessage message={getPrompt(errors)} />,
  details: MAIN_CHECK_IDS.map(id => (
    <CheckRow key={id} label={CHECK_LABELS[id]} />
  )),
});

const getErrorProps = (title, explanation, action) => ({
  tone: 'error',
  announcement: `${title}. ${explanation}`,
  headline: <ResultMessage tone="error" message={title} />,
  details: (
    <>
      <Text variant="rowTitle" weight="regular">
        {explanation}
      </Text>
      {action && <Button variant="primary" isCompact {...action} />}
    </>
  ),
});

const getRefusalProps = ({inputs, refusal, suggestedRatingA, changeInputs}) =>
  getErrorProps(
    REFUSAL_TITLES[refusal.field],
    `${refusal.message}.`,
    suggestedRatingA && {
      label: `Use a ${inputs.curve}${suggestedRatingA}`,
      onPress: () => changeInputs({breakerRatingA: suggestedRatingA}),
    },
  );

const getSizeProps = ({inputs, report}) => {
  const size = formatSize(report.sizeMm2);
  const isPassing = report.verdict === 'pass';
  const badge = {
    ...VERDICT_APPEARANCE[report.verdict],
    ...(!isPassing && {label: 'Zs unchecked'}),
  };
  return {
    tone: isPassing ? undefined : 'warning',
    announcement: `${size}, ${badge.label}. ${report.decision}`,
    headline: (
      <ResultFigure
        value={size}
        caption={CABLE_TYPES[inputs.type].name}
        badge={badge}
      />
    ),
    details: report.checks
      .filter(({id, isDeciding}) => isDeciding || MAIN_CHECK_IDS.includes(id))
      .map(({id, label, summary, verdict, isDeciding}) => (
        <CheckRow
          key={id}
          label={isDeciding ? `${label} · sets the size` : label}
          summary={summary}
          verdict={verdict}
        />
      )),
  };
};

const getResultProps = form => {
  if (form.refusal) {
    return getRefusalProps(form);
  }
  if (!form.report) {
    return getBlankProps(form);
  }
  return form.report.verdict === 'fail'
    ? getErrorProps(NO_SIZE_MESSAGE, form.report.decision)
    : getSizeProps(form);
};

/** The Cable sizing result, pinned above `children`. */
const CableSizingBody = ({form, children}) => (
  <CalculatorBody {...getResultProps(form)}>{children}</CalculatorBody>
);

export default CableSizingBody;
