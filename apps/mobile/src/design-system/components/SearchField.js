import { useFocusEffect } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { spacing } from '../tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import InputBox from './InputBox';

/** The search input below a screen's header. `query` only decides whether Clear shows. */
export default function SearchField({ label, placeholder = label, query, onChangeQuery, onFocus }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);

  const hasQuery = query !== '';

  const clearQuery = useCallback(() => {
    inputRef.current.clear();
    onChangeQuery('');
  }, [onChangeQuery]);

  // Android Back leaves the results before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!hasQuery || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearQuery();
        return true;
      });
      return () => subscription.remove();
    }, [hasQuery, clearQuery]),
  );

  return (
    <InputBox
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      onChangeText={onChangeQuery}
      onFocus={onFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        hasQuery && (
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
  onFocus: PropTypes.func,
};

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
