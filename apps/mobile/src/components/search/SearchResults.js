import PropTypes from 'prop-types';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../design-system/components/EmptyState';
import GroupedList from '../../design-system/components/GroupedList';
import { searchContent } from '../../domain/search/searchContent';
import { useContent } from '../../hooks/useContent';
import Illustration from '../illustrations/Illustration';
import SearchResultRow from './SearchResultRow';

/** The ranked results for `query`, optionally limited to some result `types`. */
function SearchResults({ query, types, header }) {
  const { t } = useTranslation('rules');
  const content = useContent();
  const results = useMemo(() => searchContent(content, query, { types }), [content, query, types]);
  return (
    <GroupedList
      items={results}
      scrollResetKey={query}
      // Every mounted row renders again on each keystroke.
      windowSize={2}
      getKey={({ type, id }) => `${type}:${id}`}
      renderRow={(result) => <SearchResultRow result={result} query={query} />}
      header={header}
      ListEmptyComponent={
        <EmptyState
          picture={<Illustration id="lost-ball" />}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      }
    />
  );
}

SearchResults.propTypes = {
  query: PropTypes.string.isRequired,
  types: PropTypes.arrayOf(PropTypes.string),
  header: PropTypes.node,
};

export default memo(SearchResults);
