import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../design-system/components/Banner';
import Button from '../../design-system/components/Button';
import Row from '../../design-system/components/Row';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { purchasePlan, restorePurchases } from '../../store/entitlementSlice';
import PlanPicker from './PlanPicker';

const TONE_BY_OUTCOME = {
  pending: 'warning',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  failed: 'error',
};

/** The plans, Restore and the legal links, with the outcome of the last store request. */
export default function PaywallOffer() {
  const { t } = useTranslation('premium');
  const dispatch = useDispatch();
  const { openServerPage } = useOpenUrl();
  const [outcome, setOutcome] = useState(null);

  async function runStoreRequest(thunk) {
    setOutcome(null);
    setOutcome(await dispatch(thunk).catch(() => 'failed'));
  }
  const [purchase, isPurchasing] = useAsyncAction((planId) =>
    runStoreRequest(purchasePlan(planId)),
  );
  const [restore, isRestoring] = useAsyncAction(() => runStoreRequest(restorePurchases()));

  const tone = TONE_BY_OUTCOME[outcome];
  return (
    <>
      <PlanPicker
        onPurchase={purchase}
        isPurchasing={isPurchasing}
        notice={tone && <Banner isAnnounced tone={tone} message={t(`outcomes.${outcome}`)} />}
      />
      <Row gap="xs" justify="center" wraps>
        <Button
          variant="text"
          label={t('restore')}
          isLoading={isRestoring}
          isDisabled={isPurchasing}
          onPress={restore}
        />
        <Button variant="text" label={t('common:terms')} onPress={() => openServerPage('/terms')} />
        <Button
          variant="text"
          label={t('common:privacy')}
          onPress={() => openServerPage('/privacy')}
        />
      </Row>
    </>
  );
}
