import PropTypes from 'prop-types';
import { COLORS_BY_THEME, TONES } from './colors';
import { spacing } from './tokens';
import { TEXT_VARIANTS } from './typography';

export const stylePropType = PropTypes.oneOfType([PropTypes.object, PropTypes.array]);
export const colorRolePropType = PropTypes.oneOf(Object.keys(COLORS_BY_THEME.light));
export const tonePropType = PropTypes.oneOf(Object.keys(TONES));
export const spacingPropType = PropTypes.oneOf(Object.keys(spacing));
export const textVariantPropType = PropTypes.oneOf(Object.keys(TEXT_VARIANTS));
export const actionPropType = PropTypes.shape({
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
});
