import PropTypes from 'prop-types';
import AppText from './AppText';
import Column from './Column';
import FieldError from './FieldError';
import InputBox from './InputBox';

/** A labelled form field with its error message below it. */
export default function TextField({ label, errorMessage, ...inputProps }) {
  return (
    <Column gap="xs">
      <AppText variant="captionStrong" aria-hidden>
        {label}
      </AppText>
      <InputBox aria-label={label} hasError={Boolean(errorMessage)} {...inputProps} />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </Column>
  );
}

TextField.propTypes = { label: PropTypes.string.isRequired, errorMessage: PropTypes.string };
