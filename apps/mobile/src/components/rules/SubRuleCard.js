import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import RichText from '../../design-system/components/RichText';
import Row from '../../design-system/components/Row';
import Tag from '../../design-system/components/Tag';
import { layoutStyles } from '../../design-system/layoutStyles';
import { spacing } from '../../design-system/tokens';
import Picture from '../common/Picture';
import { THUMBNAIL_SIZE } from '../common/Thumbnail';
import { subRulePropType } from '../propTypes';
import PenaltyCallout from './PenaltyCallout';
import TermChips from './TermChips';

/** A sub-rule with its diagrams, penalties and related terms. */
function SubRuleCard({ subRule, isHighlighted }) {
  const { t } = useTranslation('rules');
  return (
    <Card
      variant={isHighlighted ? 'highlighted' : 'surface'}
      role="group"
      aria-label={subRule.id}
      testID={isHighlighted ? 'highlighted-sub-rule' : undefined}
      style={styles.card}
    >
      <Row>
        <Tag
          label={subRule.id}
          tone={isHighlighted ? 'warning' : 'primary'}
          minWidth={THUMBNAIL_SIZE}
        />
        <AppText variant="subheading" role="heading" style={layoutStyles.fill}>
          {subRule.title}
        </AppText>
      </Row>
      <RichText text={subRule.text} />
      {subRule.diagrams.map((diagramId) => (
        <Column key={diagramId} gap="xs">
          <Picture id={diagramId} isRounded />
          <AppText variant="caption" color="textMuted" isCentered>
            {t(`diagrams:titles.${diagramId}`)}
          </AppText>
        </Column>
      ))}
      {subRule.penalties.map((penalty) => (
        <PenaltyCallout key={penalty.id} penalty={penalty} />
      ))}
      {subRule.termIds.length > 0 && (
        <Column gap="sm">
          <AppText variant="captionStrong" color="textMuted">
            {t('relatedTerms')}
          </AppText>
          <TermChips termIds={subRule.termIds} />
        </Column>
      )}
    </Card>
  );
}

SubRuleCard.propTypes = {
  subRule: subRulePropType.isRequired,
  isHighlighted: PropTypes.bool.isRequired,
};

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });

export default memo(SubRuleCard);
