import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import Banner from '../../design-system/components/Banner';
import Button from '../../design-system/components/Button';
import Column from '../../design-system/components/Column';
import Skeleton from '../../design-system/components/Skeleton';
import { useGetPlansQuery } from '../../store/api/billingApi';
import PlanOption from './PlanOption';

/** Loads the store's plans and offers the selected one, with its trial and renewal terms. */
export default function PlanPicker({ onPurchase, isPurchasing, notice }) {
  const { t } = useTranslation('premium');
  const {
    data: plans,
    isFetching,
    isError,
    refetch,
  } = useGetPlansQuery(undefined, { refetchOnFocus: false });
  const [selectedPlanId, setSelectedPlanId] = useState(null);

  if (isFetching) return <Skeleton />;
  if (isError || plans.length === 0) {
    return (
      <>
        <Banner tone="error" icon="cloud-offline" message={t('storeUnreachable')} />
        {notice}
        <Button label={t('common:actions.retry')} onPress={refetch} />
      </>
    );
  }

  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const price = t(`pricePerPeriod.${selectedPlan.id}`, { price: selectedPlan.priceText });
  return (
    <>
      <Column gap="sm" role="radiogroup">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </Column>
      {notice}
      <Button
        label={t(selectedPlan.hasTrial ? 'startTrial' : 'subscribe')}
        isLoading={isPurchasing}
        onPress={() => onPurchase(selectedPlan.id)}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        {t(selectedPlan.hasTrial ? 'trialTerms' : 'renewalTerms', { price })}
      </AppText>
    </>
  );
}

PlanPicker.propTypes = {
  onPurchase: PropTypes.func.isRequired,
  isPurchasing: PropTypes.bool.isRequired,
  /** The outcome of the last store request, shown above the button. */
  notice: PropTypes.node,
};
