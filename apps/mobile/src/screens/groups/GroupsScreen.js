import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import QueryList from '../../components/common/QueryList';
import Illustration from '../../components/illustrations/Illustration';
import Button from '../../design-system/components/Button';
import EmptyState from '../../design-system/components/EmptyState';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import Tag from '../../design-system/components/Tag';
import { useAddGroup } from '../../hooks/useAddGroup';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { selectIsOnline } from '../../store/deviceSlice';

/** The user's groups, with the actions that join and create one. */
export default function GroupsScreen() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const query = useListGroupsQuery();
  const { startCreating, isCreating, startJoining, isJoining } = useAddGroup();

  const renderGroup = (group) => (
    <ListRow
      leading={<Tag icon="people" />}
      title={group.name}
      subtitle={t('memberCount', { count: group.memberCount })}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryList
        query={query}
        items={query.data?.groups}
        getKey={(group) => group.id}
        renderRow={renderGroup}
        emptyState={
          <EmptyState
            picture={<Illustration id="partners" />}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
        hasFooter
      />
      <ScreenFooter>
        <Button
          label={t('join.title')}
          isLoading={isJoining}
          isDisabled={!isOnline}
          onPress={startJoining}
        />
        <Button
          variant="secondary"
          label={t('create.title')}
          isLoading={isCreating}
          isDisabled={!isOnline}
          onPress={startCreating}
        />
      </ScreenFooter>
    </Screen>
  );
}
