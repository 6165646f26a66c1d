import SegmentedControl from '~components/Common/SegmentedControl';
import OhmsLawCalculator from '~components/Toolkit/OhmsLawCalculator';
import PowerFactorCalculator from '~components/Toolkit/PowerFactorCalculator';
import ThreePhaseCalculator from '~components/Toolkit/ThreePhaseCalculator';
import {createOptions} from '~components/Toolkit/options';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import useToolInputs from '~hooks/useToolInputs';

/** Each key is also the name of the formula's stored inputs. */
const FORMULAE = {
  ohmsLaw: {label: "Ohm's law", Calculator: OhmsLawCalculator},
  threePhase: {label: 'Three phase', Calculator: ThreePhaseCalculator},
  powerFactor: {label: 'Power factor', Calculator: PowerFactorCalculator},
};

const FormulaeScreen = () => {
  const [{formulaName}, changeSelection] = useToolInputs('formulae');
  const [inputs, changeInputs] = useToolInputs(formulaName);
  const {Calculator} = FORMULAE[formulaName];
  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Formulae">
          <SegmentedControl
            label="Formula"
            options={createOptions(FORMULAE)}
            value={formulaName}
            onChange={value => changeSelection({formulaName: value})}
          />
        </ScreenHeader>
      }>
      <Calculator inputs={inputs} changeInputs={changeInputs} />
    </ScreenLayout>
  );
};

export default FormulaeScreen;
