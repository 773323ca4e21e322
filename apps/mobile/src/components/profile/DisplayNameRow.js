import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Icon from '../../design-system/components/Icon';
import ListRow from '../../design-system/components/ListRow';
import { useDisplayName } from '../../hooks/useDisplayName';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useGetProfileQuery } from '../../store/api/profileApi';
import Avatar from '../common/Avatar';

/** The display name, which the server stores. Pressing the row edits it. */
export default function DisplayNameRow() {
  const { t } = useTranslation('profile');
  const { data: profile, error, isLoading } = useGetProfileQuery();
  const [editName] = useOnlineAction(useDisplayName().editDisplayName);
  const isKnown = profile !== undefined;
  return (
    <ListRow
      leading={<Avatar name={profile?.displayName} size={56} />}
      title={profile?.displayName ?? t(isKnown ? 'displayName.add' : 'displayName.label')}
      subtitle={error && !isKnown ? getErrorMessage(t, error.code) : t('displayName.hint')}
      trailing={
        isLoading ? <ActivityIndicator /> : <Icon name="create-outline" color="textMuted" />
      }
      onPress={editName}
    />
  );
}
