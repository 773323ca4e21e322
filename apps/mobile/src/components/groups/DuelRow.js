import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Badge from '../../design-system/components/Badge';
import ListRow from '../../design-system/components/ListRow';
import { describeDuel } from '../../domain/duels';
import { selectUserId } from '../../store/identitySlice';
import Avatar from '../common/Avatar';
import { duelPropType } from '../propTypes';

const TONE_BY_STATUS = { incoming: 'warning', yourTurn: 'warning', won: 'primary', lost: 'error' };

/** A duel's opponent, scores and status. It opens the duel. */
export default function DuelRow({ duel }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { status, otherName, ownScore, otherScore } = describeDuel(duel, useSelector(selectUserId));
  return (
    <ListRow
      leading={<Avatar name={otherName} />}
      title={otherName}
      subtitle={duel.state === 'done' && `${ownScore} – ${otherScore}`}
      trailing={
        <Badge label={t(`duel.${status}.label`)} tone={TONE_BY_STATUS[status] ?? 'neutral'} />
      }
      onPress={() => navigation.navigate('Duel', { duelId: duel.id })}
    />
  );
}

DuelRow.propTypes = { duel: duelPropType.isRequired };
