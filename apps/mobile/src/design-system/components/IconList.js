import PropTypes from 'prop-types';
import { layoutStyles } from '../layoutStyles';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

/** Short facts, each after an icon. */
export default function IconList({ items }) {
  return (
    <Column gap="sm">
      {items.map(({ icon, text }) => (
        <Row key={text} gap="sm">
          <Icon name={icon} size={20} color="primary" />
          <AppText style={layoutStyles.fill}>{text}</AppText>
        </Row>
      ))}
    </Column>
  );
}

IconList.propTypes = {
  items: PropTypes.arrayOf(
    PropTypes.shape({ icon: PropTypes.string.isRequired, text: PropTypes.string.isRequired }),
  ).isRequired,
};
