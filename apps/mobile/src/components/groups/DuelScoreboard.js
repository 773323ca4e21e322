import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import Row from '../../design-system/components/Row';
import { layoutStyles } from '../../design-system/layoutStyles';
import { describeDuel } from '../../domain/duels';
import { selectUserId } from '../../store/identitySlice';
import Avatar from '../common/Avatar';
import Picture from '../common/Picture';
import { duelPropType } from '../propTypes';

const PICTURE_BY_STATUS = {
  won: 'trophy',
  lost: 'handshake',
  tie: 'handshake',
  expired: 'empty-fairway',
};

/** A duel's status in words, and both scores. */
export default function DuelScoreboard({ duel }) {
  const { t } = useTranslation('groups');
  const { status, ownName, ownScore, otherName, otherScore } = describeDuel(
    duel,
    useSelector(selectUserId),
  );

  const renderPlayer = (name, label, score) => (
    <Column gap="xs" accessible style={styles.player}>
      <Avatar name={name} size={56} />
      <AppText variant="display" color="onHero">
        {score ?? '–'}
      </AppText>
      <AppText variant="label" color="onHero" isCentered>
        {label}
      </AppText>
      {score === null && (
        <AppText variant="caption" color="onHeroMuted" isCentered>
          {t('notPlayed')}
        </AppText>
      )}
    </Column>
  );

  return (
    <>
      <Card variant="hero" isPadded={false}>
        <Picture id={PICTURE_BY_STATUS[status] ?? 'match-play'} />
        <Row align="flex-start" style={layoutStyles.padded}>
          {renderPlayer(ownName, t('you'), ownScore)}
          {renderPlayer(otherName, otherName, otherScore)}
        </Row>
      </Card>
      <Column gap="sm" style={layoutStyles.padded}>
        <AppText variant="title" role="heading" isCentered>
          {t(`duel.${status}.title`, { name: otherName })}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t(`duel.${status}.message`)}
        </AppText>
      </Column>
    </>
  );
}

DuelScoreboard.propTypes = { duel: duelPropType.isRequired };

const styles = StyleSheet.create({ player: { flex: 1, alignItems: 'center' } });
