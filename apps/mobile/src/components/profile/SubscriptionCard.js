import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import HeroCard from '../../design-system/components/HeroCard';
import Icon from '../../design-system/components/Icon';
import { useIsPremium } from '../../hooks/useAccess';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenUrl } from '../../hooks/useOpenUrl';

/** The plan, trial and expiry, with a link to the paywall or to the store's management page. */
export default function SubscriptionCard() {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const { billing } = useServices();
  const { openUrl } = useOpenUrl();
  const { formatDate } = useFormatters();
  const { plan, inTrial, expiresAt } = useSelector((state) => state.entitlement);
  const isPremium = useIsPremium();

  if (!isPremium) {
    return (
      <HeroCard
        overline={t('status.free')}
        title={t('status.offer')}
        action={{ label: t('status.seePlans'), onPress: () => navigation.navigate('Paywall') }}
      />
    );
  }
  return (
    <HeroCard
      overline={t(inTrial ? 'status.trialUntil' : 'status.activeUntil', {
        date: formatDate(expiresAt),
      })}
      title={t('status.plan', { plan: t(`plans.${plan}`) })}
      trailing={<Icon name="star" size={32} color="onHeroMuted" />}
      action={{ label: t('status.manage'), onPress: () => openUrl(billing.managementUrl) }}
    />
  );
}
