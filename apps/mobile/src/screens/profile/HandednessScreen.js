import { useTranslation } from 'react-i18next';
import Picture from '../../components/common/Picture';
import SettingOptions from '../../components/profile/SettingOptions';
import AppText from '../../design-system/components/AppText';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';

/** Chooses the side that stance-dependent diagrams are drawn for, with an example. */
export default function HandednessScreen() {
  const { t } = useTranslation('profile');
  const options = ['right', 'left'].map((value) => ({ value, title: t(`handedness.${value}`) }));
  return (
    <Screen>
      <ScreenHeader title={t('handedness.title')} />
      <ScreenBody>
        <SettingOptions setting="handedness" options={options} />
        <AppText color="textMuted">{t('handedness.description')}</AppText>
        <Picture id="nearest-relief-path" isRounded />
      </ScreenBody>
    </Screen>
  );
}
