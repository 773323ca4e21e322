import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../design-system/components/Card';
import ListRow from '../../design-system/components/ListRow';
import Tag from '../../design-system/components/Tag';
import { describeDuel } from '../../domain/duels';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useListDuelsQuery } from '../../store/api/duelsApi';
import { selectUserId } from '../../store/identitySlice';

/** A card for each challenge that the user has not accepted yet. */
export default function IncomingChallenges() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const duels = useListDuelsQuery().data?.duels ?? [];
  useRefreshOnFocus();
  return duels
    .filter((duel) => describeDuel(duel, userId).status === 'incoming')
    .map((duel) => (
      <Card key={duel.id} variant="highlighted" isPadded={false}>
        <ListRow
          leading={<Tag icon="flash" tone="warning" />}
          title={t('duel.incoming.title', { name: duel.challengerName })}
          subtitle={t('quiz:titles.weekly')}
          onPress={() => navigation.navigate('Duel', { duelId: duel.id })}
        />
      </Card>
    ));
}
