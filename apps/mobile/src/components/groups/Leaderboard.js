import { getIsoWeek, getPreviousWeek, getWeekEndMs } from '@redstake/content';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Chip from '../../design-system/components/Chip';
import GroupedList from '../../design-system/components/GroupedList';
import Row from '../../design-system/components/Row';
import { layoutStyles } from '../../design-system/layoutStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useGetLeaderboardQuery } from '../../store/api/groupsApi';
import QueryStatus from '../common/QueryStatus';
import { groupPropType } from '../propTypes';
import LeaderboardRow from './LeaderboardRow';

/** A group's ranking for this week or last week, below `header`. */
export default function Leaderboard({ group, header, ...listProps }) {
  const { t } = useTranslation('groups');
  const { formatWeekdayTime } = useFormatters();
  const [showsLastWeek, setShowsLastWeek] = useState(false);
  const currentWeek = getIsoWeek(useNow());
  const query = useGetLeaderboardQuery({
    groupId: group.id,
    week: showsLastWeek ? getPreviousWeek(currentWeek) : currentWeek,
  });
  return (
    <GroupedList
      {...listProps}
      items={query.currentData?.rows}
      getKey={(row) => row.userId}
      renderRow={(row) => <LeaderboardRow row={row} />}
      header={
        <>
          {header}
          <Row gap="xs" justify="space-between" wraps>
            <View style={layoutStyles.shrink}>
              <AppText variant="heading" role="heading">
                {t(showsLastWeek ? 'lastWeek' : 'thisWeek')}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {showsLastWeek
                  ? t('weekEnded')
                  : t('weekEnds', { time: formatWeekdayTime(getWeekEndMs(currentWeek)) })}
              </AppText>
            </View>
            <Chip
              icon="calendar-outline"
              label={t(showsLastWeek ? 'thisWeek' : 'lastWeek')}
              onPress={() => setShowsLastWeek(!showsLastWeek)}
            />
          </Row>
          <QueryStatus query={query} isCompact />
        </>
      }
    />
  );
}

Leaderboard.propTypes = { group: groupPropType.isRequired, header: PropTypes.node.isRequired };
