import { useTranslation } from 'react-i18next';
import Icon from '../../design-system/components/Icon';
import ListRow from '../../design-system/components/ListRow';
import { useDisplayName } from '../../hooks/useDisplayName';
import Avatar from '../common/Avatar';

/** The display name. Pressing the row edits it. */
export default function DisplayNameRow() {
  const { t } = useTranslation('profile');
  const { displayName, editDisplayName } = useDisplayName();
  return (
    <ListRow
      leading={<Avatar name={displayName} size={56} />}
      title={displayName ?? t('displayName.add')}
      subtitle={t('displayName.hint')}
      trailing={<Icon name="create-outline" color="textMuted" />}
      onPress={editDisplayName}
    />
  );
}
