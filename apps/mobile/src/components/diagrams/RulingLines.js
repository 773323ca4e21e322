import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { coursePalette } from '../../design-system/coursePalette';
import { getAngle, movePoint } from '../../domain/relief/geometry/points';
import { formatPolylines } from './pathData';
import { pointsType } from './propTypes';

const ARROWHEAD_LENGTH = 6.5;
const ARROWHEAD_HALF_ANGLE = 0.55;
const KINDS_WITH_ARROWHEAD = ['backLine', 'arrow', 'measure'];

/** Path props by kind of line, in paint order. */
const LINE_STYLES = {
  equalDistance: { stroke: coursePalette.white, strokeWidth: 1.5, strokeDasharray: [3, 4.5] },
  limit: { stroke: coursePalette.white, strokeWidth: 2.5, strokeDasharray: [7, 6] },
  flight: { strokeWidth: 1.9, strokeDasharray: [0.6, 5] },
  guide: { strokeWidth: 1.5, strokeDasharray: [5, 5] },
  leader: { strokeWidth: 1 },
  backLine: { strokeWidth: 2.6 },
  arrow: { strokeWidth: 2.2 },
  measure: { strokeWidth: 1.8 },
};

function createArrowhead(points) {
  const tip = points[points.length - 1];
  const angle = getAngle(tip, points[points.length - 2]);
  return [
    movePoint(tip, angle - ARROWHEAD_HALF_ANGLE, ARROWHEAD_LENGTH),
    tip,
    movePoint(tip, angle + ARROWHEAD_HALF_ANGLE, ARROWHEAD_LENGTH),
  ];
}

/** Draws `lines` as one path per kind. */
export default function RulingLines({ lines }) {
  return Object.keys(LINE_STYLES).map((kind) => {
    const polylines = lines.filter((line) => line.kind === kind).map((line) => line.points);
    if (polylines.length === 0) return null;
    const arrowheads = KINDS_WITH_ARROWHEAD.includes(kind) ? polylines.map(createArrowhead) : [];
    return (
      <Path
        key={kind}
        d={formatPolylines([...polylines, ...arrowheads])}
        fill="none"
        stroke={coursePalette.ink}
        {...LINE_STYLES[kind]}
      />
    );
  });
}

RulingLines.propTypes = {
  lines: PropTypes.arrayOf(
    PropTypes.shape({ kind: PropTypes.string.isRequired, points: pointsType.isRequired }),
  ).isRequired,
};
