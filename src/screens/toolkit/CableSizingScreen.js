import BuyCableCard from '~components/Toolkit/BuyCableCard';
import CableSizingBody from '~components/Toolkit/CableSizingBody';
import CircuitFields from '~components/Toolkit/CircuitFields';
import ConditionsCard from '~components/Toolkit/ConditionsCard';
import SizingWorking from '~components/Toolkit/SizingWorking';
import ScreenHeader from '~containers/layouts/ScreenHeader';
import ScreenLayout from '~containers/layouts/ScreenLayout';
import {getOfferParams} from '~domain/electrical/cableOffers';
import {formatSizingReport} from '~domain/electrical/cableSizingReport';
import {evaluateCableSizingForm} from '~domain/electrical/forms/cableSizingForm';
import useAdapters from '~hooks/useAdapters';
import useAddToOrder from '~hooks/useAddToOrder';
import useCableOffers from '~hooks/useCableOffers';
import useStableCallback from '~hooks/useStableCallback';
import useToast from '~hooks/useToast';
import useToolInputs from '~hooks/useToolInputs';
import useUserBranch from '~hooks/useUserBranch';

const CableSizingScreen = ({navigation}) => {
  const {share} = useAdapters();
  const {showToast} = useToast();
  const addToOrder = useAddToOrder();
  const branch = useUserBranch();
  const [inputs, changeInputs] = useToolInputs('cableSizing');
  const form = {inputs, changeInputs, ...evaluateCableSizingForm(inputs)};
  const offerParams = getOfferParams(form);
  const {status, offers, refetchOffers} = useCableOffers(
    offerParams,
    branch?.id,
  );

  const shareReport = useStableCallback(() =>
    share
      .shareText({title: 'Cable sizing', text: formatSizingReport(form.report)})
      .catch(() => showToast({message: "Couldn't share the result"})),
  );

  return (
    <ScreenLayout header={<ScreenHeader title="Cable sizing" />}>
      <CableSizingBody form={form}>
        <BuyCableCard
          status={status}
          offers={offers}
          params={offerParams}
          branchName={branch?.name}
          onRetry={refetchOffers}
          onAddToOrder={addToOrder}
          onAddToList={lines => navigation.navigate('SaveToList', {lines})}
        />
        <CircuitFields form={form} />
        <ConditionsCard form={form} />
        <SizingWorking
          report={offerParams ? form.report : null}
          onShare={shareReport}
        />
      </CableSizingBody>
    </ScreenLayout>
  );
};

export default CableSizingScreen;
