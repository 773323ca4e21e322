import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';
import { coursePalette } from '../../design-system/coursePalette';
import { formatPolygons, formatPolylines } from './pathData';
import { pointsType } from './propTypes';

/** Draws the hatched relief area. */
export default function ReliefArea({ polygons, hatchLines }) {
  return (
    <G stroke={coursePalette.clubGreen} strokeWidth={1.2}>
      <Path d={formatPolygons(polygons)} fill={coursePalette.white} fillOpacity={0.8} />
      <Path d={formatPolylines(hatchLines)} fill="none" strokeOpacity={0.5} />
    </G>
  );
}

ReliefArea.propTypes = {
  polygons: PropTypes.arrayOf(pointsType).isRequired,
  hatchLines: PropTypes.arrayOf(pointsType).isRequired,
};
