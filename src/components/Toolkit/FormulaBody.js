import SplitRow from '~components/Common/SplitRow';
import Text from '~components/Common/Text';
import CalculatorBody from './CalculatorBody';
import ResultFigure from './ResultFigure';
import ResultMessage from './ResultMessage';
import {getPrompt} from './getPrompt';

/**
 * A formula's result, pinned above `children`. `result` is null or `{value,
 * caption}`. Each of `rows` is `[label, value]`, with a null value while blank.
 */
const FormulaBody = ({
  result,
  rows = [],
  errors,
  prompt,
  working,
  children,
}) => (
  <CalculatorBody
    announcement={
      result && [result.value, result.caption, ...rows.flat()].join(', ')
    }
    headline={
      result ? (
        <ResultFigure value={result.value} caption={result.caption} />
      ) : (
        <ResultMessage message={getPrompt(errors, prompt)} />
      )
    }
    details={
      <>
        {rows.map(([label, value]) => (
          <SplitRow key={label} accessible>
            <Text variant="rowTitle" weight="regular" color="textSecondary">
              {label}
            </Text>
            <Text variant="rowTitle">{value ?? '–'}</Text>
          </SplitRow>
        ))}
        <Text variant="caption" color="textSecondary">
          {working}
        </Text>
      </>
    }>
    {children}
  </CalculatorBody>
);

export default FormulaBody;
