import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Column from '../../design-system/components/Column';
import { radii } from '../../design-system/tokens';
import { RULE_PHOTO_SOURCES } from './rulePhotoSources';

/** A course photograph with its caption and credit. */
export default function RulePhoto({ photo }) {
  const { t } = useTranslation('rules');
  const { id, caption, author, licence } = photo;
  return (
    <Column gap="xs">
      <Image
        accessible
        role="img"
        aria-label={caption}
        source={RULE_PHOTO_SOURCES[id]}
        style={styles.image}
      />
      <AppText variant="caption">{caption}</AppText>
      <AppText variant="caption" color="textMuted">
        {t('photoCredit', { author, licence })}
      </AppText>
    </Column>
  );
}

RulePhoto.propTypes = {
  photo: PropTypes.shape({
    id: PropTypes.string.isRequired,
    caption: PropTypes.string.isRequired,
    author: PropTypes.string.isRequired,
    licence: PropTypes.string.isRequired,
  }).isRequired,
};

const styles = StyleSheet.create({
  image: { width: '100%', height: undefined, aspectRatio: 3 / 2, borderRadius: radii.card },
});
