import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useScrollProps } from '../../hooks/useScrollProps';
import { spacing } from '../tokens';
import Column from './Column';
import ListItem from './ListItem';
import SectionTitle from './SectionTitle';

function renderSectionHeader({ section }) {
  return section.title ? <SectionTitle title={section.title} isInList /> : null;
}

/** A virtualised list of rows: one card for `items`, or one titled card for each of `sections`. */
export default function GroupedList({
  items = [],
  sections = items.length > 0 ? [{ key: 'items', data: items }] : [],
  getKey,
  renderRow,
  header,
  hasFooter = false,
  scrollResetKey,
  ...listProps
}) {
  const listRef = useRef(null);
  useEffect(() => {
    if (scrollResetKey) listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <SectionList
      {...useScrollProps({ hasFooter })}
      ref={listRef}
      sections={sections}
      keyExtractor={getKey}
      stickySectionHeadersEnabled={false}
      initialNumToRender={8}
      windowSize={5}
      ListHeaderComponent={
        header && <Column style={items.length > 0 ? styles.header : undefined}>{header}</Column>
      }
      renderSectionHeader={renderSectionHeader}
      renderItem={({ item, index, section }) => (
        <ListItem index={index} itemCount={section.data.length}>
          {renderRow(item)}
        </ListItem>
      )}
      {...listProps}
    />
  );
}

GroupedList.propTypes = {
  items: PropTypes.arrayOf(PropTypes.shape({})),
  sections: PropTypes.arrayOf(
    PropTypes.shape({ key: PropTypes.string.isRequired, title: PropTypes.string }),
  ),
  getKey: PropTypes.func.isRequired,
  renderRow: PropTypes.func.isRequired,
  header: PropTypes.node,
  hasFooter: PropTypes.bool,
  /** The list returns to its top whenever this value changes. */
  scrollResetKey: PropTypes.string,
};

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
