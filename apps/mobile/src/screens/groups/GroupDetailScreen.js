import { useRoute } from '@react-navigation/native';
import { getIsoWeek } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryStatus from '../../components/common/QueryStatus';
import GroupView from '../../components/groups/GroupView';
import Illustration from '../../components/illustrations/Illustration';
import EmptyState from '../../design-system/components/EmptyState';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { useGoBack } from '../../hooks/useGoBack';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useGetGroupQuery, useGetLeaderboardQuery } from '../../store/api/groupsApi';

/** Loads the group `groupId`. */
export default function GroupDetailScreen() {
  const { t } = useTranslation('groups');
  const goBack = useGoBack();
  const refreshControl = useRefreshControl();
  const { groupId } = useRoute().params;
  const query = useGetGroupQuery({ groupId });
  // Subscribing here loads the leaderboard alongside the group instead of after it.
  useGetLeaderboardQuery({ groupId, week: getIsoWeek(useNow()) });
  const isGroupNotFound = ['GROUP_NOT_FOUND', 'INVALID_TOKEN'].includes(query.error?.code);
  const queryStatus = <QueryStatus query={query} />;

  if (query.currentData && !isGroupNotFound) {
    return (
      <Screen>
        <GroupView
          group={query.currentData}
          queryStatus={queryStatus}
          refreshControl={refreshControl}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('group')} />
      <ScreenBody refreshControl={refreshControl}>
        <OfflineBanner />
        {isGroupNotFound ? (
          <EmptyState
            picture={<Illustration id="empty-fairway" />}
            title={t('goneTitle')}
            message={t('errors:GROUP_NOT_FOUND')}
            action={{ label: t('common:actions.ok'), onPress: goBack }}
          />
        ) : (
          queryStatus
        )}
      </ScreenBody>
    </Screen>
  );
}
