import PropTypes from 'prop-types';
import Icon from './Icon';

/** The selection mark of a radio row. */
export default function RadioMark({ isSelected }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="textMuted" />
  );
}

RadioMark.propTypes = { isSelected: PropTypes.bool.isRequired };
