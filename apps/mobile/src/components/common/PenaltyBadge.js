import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import Badge from '../../design-system/components/Badge';
import { penaltyValuePropType } from '../propTypes';

const TONE_BY_PENALTY = { 0: 'primary', 1: 'warning', special: 'warning' };

/** A penalty in words. A `special` penalty shows `penaltyText`. */
export default function PenaltyBadge({ penalty, penaltyText }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={penalty === 'special' ? penaltyText : t(`penalties.${penalty}`)}
      tone={TONE_BY_PENALTY[penalty] ?? 'error'}
    />
  );
}

PenaltyBadge.propTypes = {
  penalty: penaltyValuePropType.isRequired,
  penaltyText: PropTypes.string,
};
