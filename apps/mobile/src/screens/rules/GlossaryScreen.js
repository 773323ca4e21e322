import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import SearchView from '../../components/search/SearchView';
import GroupedList from '../../design-system/components/GroupedList';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { createGlossarySections } from '../../domain/glossarySections';
import { stripMarkup } from '../../domain/markup';
import { useContent } from '../../hooks/useContent';

const RESULT_TYPES = ['term'];

/** All terms in dictionary order, filtered as the user types. */
export default function GlossaryScreen() {
  const { t } = useTranslation('rules');
  const navigation = useNavigation();
  const { terms, language } = useContent();
  const sections = useMemo(
    () =>
      createGlossarySections(terms, language).map((section) => ({
        ...section,
        title: section.key,
      })),
    [terms, language],
  );

  const renderTerm = (term) => (
    <ListRow
      title={term.word}
      subtitle={stripMarkup(term.definition)}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('Term', { termId: term.id })}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('glossary.title')} />
      <SearchView label={t('glossary.filter')} types={RESULT_TYPES}>
        <GroupedList sections={sections} getKey={(term) => term.id} renderRow={renderTerm} />
      </SearchView>
    </Screen>
  );
}
