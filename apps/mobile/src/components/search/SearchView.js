import PropTypes from 'prop-types';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SearchField from '../../design-system/components/SearchField';
import { layoutStyles } from '../../design-system/layoutStyles';
import { getSearchIndex } from '../../domain/search/getSearchIndex';
import { useContent } from '../../hooks/useContent';
import SearchResults from './SearchResults';

/** A search field whose results replace `children` while it holds a query. */
export default function SearchView({ label, placeholder, types, children }) {
  const [query, setQuery] = useState('');
  // Deferred, so that rendering the results never delays a keystroke.
  const activeQuery = useDeferredValue(query.trim());
  const isSearching = activeQuery !== '';
  const content = useContent();
  // Building the index takes several frames, which pass while the keyboard opens.
  const prepareIndex = () => getSearchIndex(content);
  return (
    <>
      <SearchField
        label={label}
        placeholder={placeholder}
        query={query}
        onChangeQuery={setQuery}
        onFocus={prepareIndex}
      />
      {isSearching && <SearchResults query={activeQuery} types={types} />}
      <View style={isSearching ? styles.hidden : layoutStyles.fill}>{children}</View>
    </>
  );
}

SearchView.propTypes = {
  label: PropTypes.string.isRequired,
  placeholder: PropTypes.string,
  types: PropTypes.arrayOf(PropTypes.string),
  children: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({ hidden: { display: 'none' } });
