import { useRoute } from '@react-navigation/native';
import { getRuleNumber } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import RuleOverview from '../../components/rules/RuleOverview';
import SubRuleCard from '../../components/rules/SubRuleCard';
import { useTheme } from '../../context/ThemeContext';
import Deferred from '../../design-system/components/Deferred';
import Screen from '../../design-system/components/Screen';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { layoutStyles } from '../../design-system/layoutStyles';
import { useContent } from '../../hooks/useContent';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useScrollToIndex } from '../../hooks/useScrollToIndex';

/**
 * One rule. If `ruleRef` names a sub-rule, the list opens there and highlights it. The list must
 * first measure every earlier sub-rule, so a copy of the linked one covers it until then.
 */
export default function RuleDetailScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ruleRef } = useRoute().params;
  const rule = useContent().rules[getRuleNumber(ruleRef) - 1];
  const targetIndex = rule.subRules.findIndex(({ id }) => id === ruleRef);
  const { listProps, isScrollPending } = useScrollToIndex(targetIndex);
  return (
    <Screen>
      <ScreenHeader title={t('rule', { ruleRef: rule.number })} />
      <View style={layoutStyles.fill}>
        <Deferred>
          <FlatList
            {...useScrollProps()}
            {...listProps}
            data={rule.subRules}
            windowSize={7}
            maxToRenderPerBatch={3}
            ListHeaderComponent={<RuleOverview rule={rule} />}
            renderItem={({ item }) => (
              <SubRuleCard subRule={item} isHighlighted={item.id === ruleRef} />
            )}
          />
        </Deferred>
        {isScrollPending && (
          <View
            aria-hidden
            style={[
              StyleSheet.absoluteFill,
              layoutStyles.gutter,
              { backgroundColor: colors.background },
            ]}
          >
            <SubRuleCard subRule={rule.subRules[targetIndex]} isHighlighted />
          </View>
        )}
      </View>
    </Screen>
  );
}
