import { LANGUAGES } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import SettingOptions from '../../components/profile/SettingOptions';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { LANGUAGE_NAMES, resolveLanguage } from '../../domain/language';

/** Chooses between the device's language and a saved override. */
export default function LanguageScreen() {
  const { t } = useTranslation('profile');
  const deviceLanguage = useSelector((state) => resolveLanguage(null, state.device.locales));
  const options = [
    {
      value: null,
      title: t('language.auto'),
      subtitle: t('language.autoDescription', { language: LANGUAGE_NAMES[deviceLanguage] }),
    },
    ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] })),
  ];
  return (
    <Screen>
      <ScreenHeader title={t('language.title')} />
      <ScreenBody>
        <SettingOptions setting="language" options={options} />
      </ScreenBody>
    </Screen>
  );
}
