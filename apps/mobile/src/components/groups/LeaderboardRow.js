import { WEEKLY_QUESTION_COUNT } from '@redstake/content';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import ListRow from '../../design-system/components/ListRow';
import NumberCircle from '../../design-system/components/NumberCircle';
import { coursePalette } from '../../design-system/coursePalette';
import { useFormatters } from '../../hooks/useFormatters';
import { selectUserId } from '../../store/identitySlice';

const MEDAL_COLOR_BY_RANK = { 1: coursePalette.yellow, 2: '#CFD2CE', 3: '#E3B083' };

/** One member's rank, finish time and score. */
function LeaderboardRow({ row }) {
  const { t } = useTranslation('groups');
  const { colors } = useTheme();
  const { formatWeekdayTime } = useFormatters();
  const isOwnRow = useSelector(selectUserId) === row.userId;
  const medalColor = MEDAL_COLOR_BY_RANK[row.rank];
  const hasPlayed = row.score !== null;
  return (
    <ListRow
      accessible
      role="listitem"
      isHighlighted={isOwnRow}
      leading={
        <NumberCircle
          value={row.rank ?? '–'}
          color={medalColor ? coursePalette.ink : colors.text}
          backgroundColor={medalColor}
        />
      }
      title={isOwnRow ? t('you') : row.displayName}
      subtitle={hasPlayed ? formatWeekdayTime(row.finishedAt) : t('notPlayed')}
      trailing={
        hasPlayed && (
          <AppText variant="subheading">{`${row.score}/${WEEKLY_QUESTION_COUNT}`}</AppText>
        )
      }
    />
  );
}

LeaderboardRow.propTypes = {
  row: PropTypes.shape({
    userId: PropTypes.string.isRequired,
    displayName: PropTypes.string.isRequired,
    rank: PropTypes.number,
    score: PropTypes.number,
    finishedAt: PropTypes.string,
  }).isRequired,
};

export default memo(LeaderboardRow);
