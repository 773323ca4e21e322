import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import ListGroup from '../../design-system/components/ListGroup';
import SectionTitle from '../../design-system/components/SectionTitle';
import { useListDuelsQuery } from '../../store/api/duelsApi';
import { selectIsOnline } from '../../store/deviceSlice';
import QueryStatus from '../common/QueryStatus';
import DuelRow from './DuelRow';

function renderDuels(duels) {
  return (
    <ListGroup>
      {duels.map((duel) => (
        <DuelRow key={duel.id} duel={duel} />
      ))}
    </ListGroup>
  );
}

/** The user's duels of `week` and of the week before, with the action that starts one. */
export default function DuelList({ week }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const query = useListDuelsQuery();
  const duels = query.data?.duels ?? [];
  const currentDuels = duels.filter((duel) => duel.week >= week);
  const earlierDuels = duels.filter((duel) => duel.week < week);
  return (
    <>
      <SectionTitle title={t('duels.title')} />
      <QueryStatus query={query} isCompact />
      {currentDuels.length > 0 && renderDuels(currentDuels)}
      {currentDuels.length === 0 && !query.isLoading && (
        <AppText color="textMuted">{t('duels.introduction')}</AppText>
      )}
      <Button
        variant="secondary"
        icon="flash"
        label={t('duels.challenge')}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('OpponentPicker')}
      />
      {earlierDuels.length > 0 && <SectionTitle title={t('lastWeek')} />}
      {earlierDuels.length > 0 && renderDuels(earlierDuels)}
    </>
  );
}

DuelList.propTypes = { week: PropTypes.string.isRequired };
