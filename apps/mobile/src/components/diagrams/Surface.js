import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { formatPolygons } from './pathData';
import { pointsType } from './propTypes';
import { EDGE_OVERLAY_STYLES, STRIPE_COLORS, SURFACE_STYLES } from './surfaceStyles';

/** Draws one surface of the course. Any `stripes` lie between its fill and its edge. */
export default function Surface({ kind, outline, stripes }) {
  const pathData = formatPolygons([outline]);
  const pathProps = SURFACE_STYLES[kind];
  const overlayProps = EDGE_OVERLAY_STYLES[kind];
  if (!stripes) {
    return (
      <>
        <Path d={pathData} {...pathProps} />
        {overlayProps && <Path d={pathData} {...overlayProps} />}
      </>
    );
  }
  return (
    <>
      <Path d={pathData} fill={pathProps.fill} />
      <Path d={formatPolygons(stripes)} fill={STRIPE_COLORS[kind]} />
      <Path d={pathData} {...pathProps} fill="none" />
    </>
  );
}

Surface.propTypes = {
  kind: PropTypes.oneOf(Object.keys(SURFACE_STYLES)).isRequired,
  outline: pointsType.isRequired,
  stripes: PropTypes.arrayOf(pointsType),
};
