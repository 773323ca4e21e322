import PropTypes from 'prop-types';
import GroupedList from '../../design-system/components/GroupedList';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import OfflineBanner from './OfflineBanner';
import QueryStatus from './QueryStatus';

/** A list of the `items` that `query` loads, with all its states and pull to refresh. */
export default function QueryList({ query, items, emptyState, ...listProps }) {
  return (
    <GroupedList
      {...listProps}
      items={items}
      refreshControl={useRefreshControl()}
      header={
        <>
          <OfflineBanner />
          <QueryStatus query={query} />
        </>
      }
      ListEmptyComponent={items && emptyState}
    />
  );
}

QueryList.propTypes = {
  query: PropTypes.shape({}).isRequired,
  items: PropTypes.arrayOf(PropTypes.shape({})),
  emptyState: PropTypes.element.isRequired,
};
