import PropTypes from 'prop-types';
import { Children } from 'react';
import { View } from 'react-native';
import ListItem from './ListItem';

/** Shows a short list of rows as one card. Long lists render ListItem from a virtualised list. */
export default function ListGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </ListItem>
      ))}
    </View>
  );
}

ListGroup.propTypes = { children: PropTypes.node.isRequired };
