import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import GroupedList from '../../design-system/components/GroupedList';
import Icon from '../../design-system/components/Icon';
import IconButton from '../../design-system/components/IconButton';
import ListRow from '../../design-system/components/ListRow';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import SegmentedControl from '../../design-system/components/SegmentedControl';
import { useGroupActions } from '../../hooks/useGroupActions';
import { selectIsOnline } from '../../store/deviceSlice';
import { selectUserId } from '../../store/identitySlice';
import Avatar from '../common/Avatar';
import OfflineBanner from '../common/OfflineBanner';
import { groupPropType } from '../propTypes';
import GroupFooter from './GroupFooter';
import JoinCodeCard from './JoinCodeCard';
import Leaderboard from './Leaderboard';

const SECTIONS = ['leaderboard', 'members'];

/** A loaded group: its code, leaderboard, members and actions. */
export default function GroupView({ group, queryStatus, refreshControl }) {
  const { t } = useTranslation('groups');
  const userId = useSelector(selectUserId);
  const isOnline = useSelector(selectIsOnline);
  const { openGroupMenu, openMemberMenu } = useGroupActions(group);
  const [section, setSection] = useState(SECTIONS[0]);

  function renderMember(member) {
    const hasMenu = isOnline && member.userId !== userId;
    const roles = [
      member.userId === userId && t('you'),
      member.userId === group.ownerId && t('owner'),
    ];
    return (
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={roles.filter(Boolean).join(' · ')}
        trailing={hasMenu && <Icon name="ellipsis-horizontal" color="textMuted" />}
        onPress={hasMenu ? () => openMemberMenu(member) : undefined}
      />
    );
  }

  const header = (
    <>
      <OfflineBanner />
      <JoinCodeCard group={group} />
      <SegmentedControl
        label={group.name}
        segments={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
    </>
  );

  return (
    <>
      <ScreenHeader
        title={group.name}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('groupMenu')}
            isDisabled={!isOnline}
            onPress={openGroupMenu}
          />
        }
      />
      {section === 'leaderboard' ? (
        <Leaderboard group={group} header={header} refreshControl={refreshControl} hasFooter />
      ) : (
        <GroupedList
          items={group.members}
          getKey={(member) => member.userId}
          renderRow={renderMember}
          header={
            <>
              {header}
              {queryStatus}
            </>
          }
          refreshControl={refreshControl}
          hasFooter
        />
      )}
      <GroupFooter />
    </>
  );
}

GroupView.propTypes = {
  group: groupPropType.isRequired,
  /** The QueryStatus element of the request that refreshes the member list. */
  queryStatus: PropTypes.element.isRequired,
  refreshControl: PropTypes.element.isRequired,
};
