import {StyleSheet, View} from 'react-native';
import Text from '~components/Common/Text';
import {MAX_FILL_PERCENT} from '~domain/electrical/conduitFill';
import {formatAgainstMaximum, formatFixed} from '~domain/electrical/figures';
import {spacing} from '~theme/metrics';
import formatCount from '~utils/formatCount';
import CalculatorBody from './CalculatorBody';
import CheckRow from './CheckRow';
import ConduitDrawing from './ConduitDrawing';
import ResultFigure from './ResultFigure';
import ResultMessage from './ResultMessage';
import {getPrompt} from './getPrompt';
import {VERDICT_APPEARANCE} from './verdictAppearance';

const DRAWING_SIZE = 104;

// The badge sits beside the fill, so it names the factors when they decide.
const FACTOR_LABELS = {fail: 'Factors fail', unchecked: 'Part checked'};

const describeSuggestion = suggestion => {
  if (!suggestion) {
    return 'No conduit in the table passes.';
  }
  return suggestion.verdict === 'pass'
    ? `${suggestion.diameterMm} mm is the smallest conduit that passes.`
    : `${suggestion.diameterMm} mm is the smallest that fails no check.`;
};

const describeCheck = (verdict, figures) =>
  verdict === 'unchecked' || !figures
    ? VERDICT_APPEARANCE[verdict].label
    : `${figures} · ${VERDICT_APPEARANCE[verdict].label}`;

const Checks = ({fill, factors, percent}) => (
  <>
    <CheckRow
      label={`${MAX_FILL_PERCENT}% fill rule`}
      summary={describeCheck(fill.verdict, percent)}
      verdict={fill.verdict}
    />
    <CheckRow
      label="Cable factors"
      summary={describeCheck(
        factors.verdict,
        factors.conduitFactor &&
          `${factors.cableFactor} of ${factors.conduitFactor}`,
      )}
      verdict={factors.verdict}
    />
    {factors.reason && <Text variant="caption">{factors.reason}</Text>}
  </>
);

const Summary = ({conduit, layout, children}) => (
  <View style={styles.summary}>
    <ConduitDrawing
      diameterMm={conduit.diameterMm}
      boreMm={conduit.boreMm}
      circles={layout.circles}
      size={DRAWING_SIZE}
    />
    <View style={styles.texts}>
      {children}
      <Text variant="caption" color="textSecondary">
        Limit {MAX_FILL_PERCENT}% · {conduit.boreMm} mm bore
      </Text>
      {layout.omittedCount > 0 && (
        <Text variant="caption" color="error">
          No room to draw {formatCount(layout.omittedCount, 'cable')}.
        </Text>
      )}
    </View>
  </View>
);

const getResultProps = ({conduit, layout, result}) => {
  const {fill, factors, verdict} = result;
  const badge = {
    ...VERDICT_APPEARANCE[verdict],
    ...(verdict !== fill.verdict && {label: FACTOR_LABELS[verdict]}),
  };
  const percent = `${formatAgainstMaximum(fill.fillPercent, MAX_FILL_PERCENT, 1)}%`;
  const suggestion = describeSuggestion(result.suggestion);
  return {
    tone: verdict === 'pass' ? undefined : badge.tone,
    announcement: `${percent} full, ${badge.label}. ${suggestion}`,
    headline: (
      <ResultFigure
        value={percent}
        caption="full"
        color={fill.verdict === 'fail' ? 'error' : 'text'}
        badge={badge}
      />
    ),
    details: (
      <>
        <Summary conduit={conduit} layout={layout}>
          <Text variant="rowTitle">{suggestion}</Text>
          <Text variant="caption" color="textSecondary">
            {formatFixed(fill.cableAreaMm2, 1)} ÷ {conduit.internalAreaMm2} mm²
          </Text>
        </Summary>
        {factors && <Checks fill={fill} factors={factors} percent={percent} />}
      </>
    ),
  };
};

const getBlankProps = ({errors, conduit, layout}) => ({
  headline: (
    <ResultMessage message={getPrompt(errors, 'Add a cable to see the fill')} />
  ),
  details: <Summary conduit={conduit} layout={layout} />,
});

/** The Conduit fill result, pinned above `children`. */
const ConduitFillBody = ({form, children}) => (
  <CalculatorBody
    {...(form.result ? getResultProps(form) : getBlankProps(form))}>
    {children}
  </CalculatorBody>
);

const styles = StyleSheet.create({
  summary: {alignItems: 'center', flexDirection: 'row', gap: spacing.gutter},
  texts: {flex: 1, gap: 2},
});

export default ConduitFillBody;
