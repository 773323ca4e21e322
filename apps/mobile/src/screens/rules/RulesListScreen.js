import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Thumbnail from '../../components/common/Thumbnail';
import SearchView from '../../components/search/SearchView';
import GroupedList from '../../design-system/components/GroupedList';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import Tag from '../../design-system/components/Tag';
import { groupIntoSections } from '../../domain/collections';
import { useContent } from '../../hooks/useContent';

/** The 25 rules by subject, with search and a link to the glossary. */
export default function RulesListScreen() {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const { rules, terms } = useContent();
  const sections = groupIntoSections(rules, ({ subject }) => subject).map((section) => ({
    ...section,
    title: t(`subjects.${section.key}`),
  }));

  const renderRule = (rule) => (
    <ListRow
      leading={<Thumbnail id={rule.image} />}
      overline={t('common:rule', { ruleRef: rule.number })}
      title={rule.title}
      onPress={() => navigation.navigate('RuleDetail', { ruleRef: String(rule.number) })}
    />
  );

  return (
    <Screen>
      <ScreenHeader exit="none" title={t('common:tabs.rules')} />
      <SearchView label={t('search.label')} placeholder={t('search.placeholder')}>
        <GroupedList
          sections={sections}
          getKey={(rule) => String(rule.number)}
          renderRow={renderRule}
          header={
            <ListGroup>
              <ListRow
                leading={<Tag icon="text" />}
                title={t('glossary.title')}
                subtitle={t('glossary.termCount', { count: terms.length })}
                onPress={() => navigation.navigate('Glossary')}
              />
            </ListGroup>
          }
        />
      </SearchView>
    </Screen>
  );
}
