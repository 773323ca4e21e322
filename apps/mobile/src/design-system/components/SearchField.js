import PropTypes from 'prop-types';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import InputBox from './InputBox';

/** The search input below a screen's header. `query` only decides whether Clear shows. */
export default function SearchField({ label, placeholder = label, query, onChangeQuery }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);

  const clearQuery = () => {
    inputRef.current.clear();
    onChangeQuery('');
  };

  return (
    <InputBox
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      onChangeText={onChangeQuery}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('actions.clearSearch')}
            onPress={clearQuery}
          />
        )
      }
    />
  );
}

SearchField.propTypes = {
  label: PropTypes.string.isRequired,
  placeholder: PropTypes.string,
  query: PropTypes.string.isRequired,
  onChangeQuery: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
