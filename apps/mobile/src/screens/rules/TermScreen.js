import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import RuleChips from '../../components/common/RuleChips';
import AppText from '../../design-system/components/AppText';
import Badge from '../../design-system/components/Badge';
import Card from '../../design-system/components/Card';
import RichText from '../../design-system/components/RichText';
import Row from '../../design-system/components/Row';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import SectionTitle from '../../design-system/components/SectionTitle';
import { useContent } from '../../hooks/useContent';

const TONE_BY_KIND = {
  official: 'primary',
  general: 'neutral',
  slang: 'neutral',
  former: 'warning',
};

/** A term's definition and rules. An old or slang term is followed by the term that the Rules use. */
export default function TermScreen() {
  const { t } = useTranslation('rules');
  const { termsById } = useContent();
  const term = termsById.get(useRoute().params.termId);
  const currentTerm = termsById.get(term.seeTermId);

  const renderDefinition = (entry) => (
    <Card>
      <Row>
        <Badge label={t(`glossary.kinds.${entry.kind}`)} tone={TONE_BY_KIND[entry.kind]} />
      </Row>
      <AppText variant="title" role="heading">
        {entry.word}
      </AppText>
      <RichText text={entry.definition} variant="reading" />
      <RuleChips ruleRefs={entry.ruleRefs} />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader title={t('glossary.title')} />
      <ScreenBody>
        {renderDefinition(term)}
        {currentTerm && <SectionTitle title={t('glossary.currentTerm')} />}
        {currentTerm && renderDefinition(currentTerm)}
      </ScreenBody>
    </Screen>
  );
}
