import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import AppText from '../../design-system/components/AppText';
import HeroCard from '../../design-system/components/HeroCard';
import IconButton from '../../design-system/components/IconButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { groupPropType } from '../propTypes';

/** A group's join code, with the action that shares it. */
export default function JoinCodeCard({ group }) {
  const { t } = useTranslation('groups');
  const { share } = useServices();
  // The invitation ends with the code, so that the join form can find it in a pasted message.
  const [shareCode] = useAsyncAction(() =>
    share.open({ message: `${t('invitation', { name: group.name })} ${group.code}` }),
  );
  return (
    <HeroCard
      overline={`${t('joinCode')} · ${t('memberCount', { count: group.memberCount })}`}
      title={
        <AppText variant="display" color="onHero" selectable style={styles.code}>
          {group.code}
        </AppText>
      }
      trailing={
        <IconButton
          icon="share-outline"
          color="onHero"
          background="heroTrack"
          label={t('shareCode')}
          onPress={shareCode}
        />
      }
    />
  );
}

JoinCodeCard.propTypes = { group: groupPropType.isRequired };

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
