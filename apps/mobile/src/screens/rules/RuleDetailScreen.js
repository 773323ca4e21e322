import { useRoute } from '@react-navigation/native';
import { getRuleNumber } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import RuleOverview from '../../components/rules/RuleOverview';
import SubRuleCard from '../../components/rules/SubRuleCard';
import Screen from '../../design-system/components/Screen';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { useContent } from '../../hooks/useContent';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useScrollToIndex } from '../../hooks/useScrollToIndex';

/** One rule. If `ruleRef` names a sub-rule, the list opens there and highlights it. */
export default function RuleDetailScreen() {
  const { t } = useTranslation();
  const { ruleRef } = useRoute().params;
  const rule = useContent().rules[getRuleNumber(ruleRef) - 1];
  return (
    <Screen>
      <ScreenHeader title={t('rule', { ruleRef: rule.number })} />
      <FlatList
        {...useScrollProps()}
        {...useScrollToIndex(rule.subRules.findIndex(({ id }) => id === ruleRef))}
        data={rule.subRules}
        windowSize={7}
        ListHeaderComponent={<RuleOverview rule={rule} />}
        renderItem={({ item }) => (
          <SubRuleCard subRule={item} isHighlighted={item.id === ruleRef} />
        )}
      />
    </Screen>
  );
}
