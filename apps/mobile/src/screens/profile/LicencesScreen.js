import { useTranslation } from 'react-i18next';
import licences from '../../config/licences.json';
import GroupedList from '../../design-system/components/GroupedList';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { useDialogs } from '../../hooks/useDialogs';

/** The font and libraries that the app ships. Each opens its licence text. */
export default function LicencesScreen() {
  const { t } = useTranslation('profile');
  const { chooseAction } = useDialogs();

  const renderEntry = ({ name, licence, text }) => (
    <ListRow
      title={name}
      subtitle={licence}
      onPress={() =>
        chooseAction({
          title: name,
          message: text,
          actions: [],
          cancelLabel: t('common:actions.close'),
        })
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('about.licences')} />
      <GroupedList items={licences} getKey={({ name }) => name} renderRow={renderEntry} />
    </Screen>
  );
}
