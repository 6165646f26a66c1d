import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import {
  formatAgainstMaximum,
  formatDecimal,
  formatFixed,
} from '~domain/electrical/figures';
import CalculatorBody from './CalculatorBody';
import DropGauge from './DropGauge';
import ResultFigure from './ResultFigure';
import ResultMessage from './ResultMessage';
import {getPrompt} from './getPrompt';
import {VERDICT_APPEARANCE} from './verdictAppearance';

const getRatingWarning = ({spec, isOverloaded, exceededTerminalRatingA}) => {
  if (isOverloaded) {
    return {tone: 'error', message: `Rated ${spec.ratingA} A, overloaded`};
  }
  return (
    exceededTerminalRatingA && {
      tone: 'warning',
      message: `Over ${exceededTerminalRatingA} A needs 90 °C terminals`,
    }
  );
};

const Details = ({ratio = 0, color, working, limit}) => (
  <>
    <DropGauge ratio={ratio} color={color} />
    <SplitRow accessible>
      <Text variant="caption" color="textSecondary">
        {working}
      </Text>
      <Text variant="caption" color="textSecondary">
        {limit}
      </Text>
    </SplitRow>
  </>
);

const getResultProps = (run, result) => {
  const {maxDropPercent} = run;
  const isPassing = result.verdict === 'pass';
  const percent = `${formatAgainstMaximum(result.dropPercent, maxDropPercent, 2)}%`;
  const volts = `${formatFixed(result.dropV, 2)} V`;
  const warning = getRatingWarning(result);
  const tone = isPassing ? warning?.tone : 'error';
  // Beside a rating warning, the badge covers only the drop, and is never green.
  const badge = warning
    ? {
        label: isPassing ? 'Drop passes' : 'Drop fails',
        tone: isPassing ? 'neutral' : 'error',
      }
    : VERDICT_APPEARANCE[result.verdict];
  return {
    tone,
    announcement: [warning?.message, percent, volts, badge.label]
      .filter(Boolean)
      .join(', '),
    headline: (
      <>
        {warning && <ResultMessage {...warning} isFullHeight={false} />}
        <ResultFigure
          value={percent}
          caption={volts}
          color={isPassing ? 'text' : 'error'}
          badge={badge}
        />
      </>
    ),
    details: (
      <Details
        ratio={result.dropPercent / maxDropPercent}
        color={tone ?? 'success'}
        working={`${result.spec.mVAm} × ${formatDecimal(run.currentA)} A × ${formatDecimal(run.lengthM)} m ÷ 1000`}
        limit={`Limit ${maxDropPercent}% · up to ${result.maxLengthM} m`}
      />
    ),
  };
};

const getBlankProps = errors => ({
  headline: <ResultMessage message={getPrompt(errors)} />,
  details: <Details working="mV/A/m × A × m ÷ 1000" />,
});

/** The Voltage drop result, pinned above `children`. */
const VoltageDropBody = ({errors, run, result, children}) => (
  <CalculatorBody
    {...(result ? getResultProps(run, result) : getBlankProps(errors))}>
    {children}
  </CalculatorBody>
);

export default VoltageDropBody;
