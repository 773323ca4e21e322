import PropTypes from 'prop-types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

/** The error message beside an input. */
export default function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <AppText variant="caption" color="error">
      {message}
    </AppText>
  );
}

FieldError.propTypes = { message: PropTypes.string.isRequired };
