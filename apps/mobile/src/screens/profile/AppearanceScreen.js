import { useTranslation } from 'react-i18next';
import SettingOptions from '../../components/profile/SettingOptions';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';

const APPEARANCES = ['system', 'light', 'dark', 'highContrast'];

/** Chooses the theme. */
export default function AppearanceScreen() {
  const { t } = useTranslation('profile');
  const options = APPEARANCES.map((value) => ({
    value,
    title: t(`appearance.${value}.title`),
    subtitle: t(`appearance.${value}.description`),
  }));
  return (
    <Screen>
      <ScreenHeader title={t('appearance.title')} />
      <ScreenBody>
        <SettingOptions setting="appearance" options={options} />
      </ScreenBody>
    </Screen>
  );
}
