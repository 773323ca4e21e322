import PropTypes from 'prop-types';
import { Fragment } from 'react';
import { Path } from 'react-native-svg';
import { OBJECT_SPRITES } from './objectSprites';
import { formatPolygons } from './pathData';
import { pointsType } from './propTypes';
import Sprite from './Sprite';
import { STRIPE_COLORS, SURFACE_STYLES } from './surfaceStyles';

const FOREGROUND_KINDS = [
  'redStake',
  'yellowStake',
  'whiteStake',
  'fencePost',
  'teeMarker',
  'flag',
];

/** Draws `course`, with `children` above its vegetation and below its stakes and markers. */
export default function CourseLayer({ course, children }) {
  const { surfaces, stripes, objects, scale } = course;
  const objectKinds = Object.keys(objects);
  const renderObjects = (kind) =>
    objects[kind].map((position) => (
      <Sprite
        key={`${kind}:${position.x},${position.y}`}
        layers={OBJECT_SPRITES[kind]}
        position={position}
        transform={`scale(${scale})`}
      />
    ));
  return (
    <>
      {Object.keys(surfaces).map((kind) => (
        <Fragment key={kind}>
          <Path d={formatPolygons([surfaces[kind]])} {...SURFACE_STYLES[kind]} />
          {stripes[kind] && <Path d={formatPolygons(stripes[kind])} fill={STRIPE_COLORS[kind]} />}
        </Fragment>
      ))}
      {objectKinds.filter((kind) => !FOREGROUND_KINDS.includes(kind)).flatMap(renderObjects)}
      {children}
      {objectKinds.filter((kind) => FOREGROUND_KINDS.includes(kind)).flatMap(renderObjects)}
    </>
  );
}

CourseLayer.propTypes = {
  course: PropTypes.shape({
    surfaces: PropTypes.objectOf(pointsType).isRequired,
    stripes: PropTypes.objectOf(PropTypes.arrayOf(pointsType)).isRequired,
    objects: PropTypes.objectOf(pointsType).isRequired,
    scale: PropTypes.number.isRequired,
  }).isRequired,
  children: PropTypes.node,
};
