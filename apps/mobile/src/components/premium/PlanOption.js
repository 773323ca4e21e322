import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import Badge from '../../design-system/components/Badge';
import Card from '../../design-system/components/Card';
import RadioMark from '../../design-system/components/RadioMark';
import Row from '../../design-system/components/Row';
import { layoutStyles } from '../../design-system/layoutStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { planPropType } from '../propTypes';

/** One subscription plan with the store's price. */
export default function PlanOption({ plan, isSelected, onSelect }) {
  const { t } = useTranslation('premium');
  const { formatPercent } = useFormatters();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'highlighted' : 'surface'}
      onPress={onSelect}
    >
      <Row gap="sm">
        <RadioMark isSelected={isSelected} />
        <Row gap="sm" wraps style={layoutStyles.fill}>
          <AppText variant="subheading" style={layoutStyles.grow}>
            {t(`plans.${plan.id}`)}
          </AppText>
          {isSelected && plan.savingFraction > 0 && (
            <Badge label={t('saving', { percent: formatPercent(plan.savingFraction) })} />
          )}
        </Row>
        <AppText variant="subheading">{plan.priceText}</AppText>
      </Row>
    </Card>
  );
}

PlanOption.propTypes = {
  plan: planPropType.isRequired,
  isSelected: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
};
