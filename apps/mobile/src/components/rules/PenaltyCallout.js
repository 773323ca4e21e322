import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import Column from '../../design-system/components/Column';
import Row from '../../design-system/components/Row';
import { createStyleHook } from '../../design-system/createStyleHook';
import { layoutStyles } from '../../design-system/layoutStyles';
import { radii, spacing } from '../../design-system/tokens';
import { PLAY_FORMATS } from '../../domain/caddieOptions';
import PenaltyBadge from '../common/PenaltyBadge';
import { penaltyValuePropType } from '../propTypes';

function getFormatRows(penalty) {
  if (penalty.strokePlay === penalty.matchPlay)
    return [{ playFormat: 'both', value: penalty.strokePlay }];
  return PLAY_FORMATS.map((playFormat) => ({ playFormat, value: penalty[playFormat] })).filter(
    ({ value }) => value !== null,
  );
}

/** One penalty of a sub-rule, in stroke play and match play. */
export default function PenaltyCallout({ penalty }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column gap="sm" accessible style={styles.callout}>
      <AppText variant="captionStrong">{penalty.label}</AppText>
      {getFormatRows(penalty).map(({ playFormat, value }) => (
        <Row key={playFormat} gap="xs" justify="space-between" wraps>
          <AppText variant="caption" color="textMuted" style={layoutStyles.shrink}>
            {t(`playFormats.${playFormat}`)}
          </AppText>
          <PenaltyBadge penalty={value} penaltyText={penalty.penaltyText} />
        </Row>
      ))}
    </Column>
  );
}

PenaltyCallout.propTypes = {
  penalty: PropTypes.shape({
    label: PropTypes.string.isRequired,
    strokePlay: penaltyValuePropType,
    matchPlay: penaltyValuePropType,
    penaltyText: PropTypes.string,
  }).isRequired,
};

const useStyles = createStyleHook(({ colors, outline }) => ({
  callout: {
    padding: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.background,
    ...outline,
  },
}));
