import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Avatar from '../../components/common/Avatar';
import QueryList from '../../components/common/QueryList';
import Illustration from '../../components/illustrations/Illustration';
import Badge from '../../design-system/components/Badge';
import EmptyState from '../../design-system/components/EmptyState';
import Icon from '../../design-system/components/Icon';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useCreateDuelMutation, useListOpponentsQuery } from '../../store/api/duelsApi';

/** The members of the user's groups. Pressing one sends a challenge, or opens the existing duel. */
export default function OpponentPickerScreen() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const query = useListOpponentsQuery();
  const [createDuel, creation] = useCreateDuelMutation();

  const [challengeOpponent] = useOnlineAction(async (opponentId) => {
    const duel = await createDuel({ opponentId }).unwrap();
    if (navigation.isFocused()) navigation.replace('Duel', { duelId: duel.id });
  });

  function renderTrailing({ userId, duelId }) {
    if (creation.isLoading && creation.originalArgs.opponentId === userId)
      return <ActivityIndicator />;
    return duelId ? (
      <Badge label={t('duels.alreadyChallenged')} tone="neutral" />
    ) : (
      <Icon name="flash" color="primary" />
    );
  }

  const renderOpponent = (opponent) => (
    <ListRow
      leading={<Avatar name={opponent.displayName} />}
      title={opponent.displayName}
      subtitle={opponent.groupNames.join(' · ')}
      subtitleLineCount={1}
      trailing={renderTrailing(opponent)}
      onPress={() => challengeOpponent(opponent.userId)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('duels.pickOpponent')} />
      <QueryList
        query={query}
        items={query.data?.opponents}
        getKey={(opponent) => opponent.userId}
        renderRow={renderOpponent}
        emptyState={
          <EmptyState
            picture={<Illustration id="match-play" />}
            title={t('duels.noOpponentsTitle')}
            message={t('duels.noOpponentsMessage')}
            action={{ label: t('openGroups'), onPress: () => navigation.popTo('Groups') }}
          />
        }
      />
    </Screen>
  );
}
