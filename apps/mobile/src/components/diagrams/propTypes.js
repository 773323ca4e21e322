import PropTypes from 'prop-types';

/** A position in diagram units. */
export const pointType = PropTypes.shape({
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
});

/** A polygon or a polyline. */
export const pointsType = PropTypes.arrayOf(pointType);
