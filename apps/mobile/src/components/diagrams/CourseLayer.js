import PropTypes from 'prop-types';
import { Fragment } from 'react';
import { Path } from 'react-native-svg';
import { coursePalette } from '../../design-system/coursePalette';
import { OBJECT_SPRITES } from './objectSprites';
import { formatPolygons } from './pathData';
import { pointsType } from './propTypes';
import Sprite from './Sprite';
import { SURFACE_STYLES } from './surfaceStyles';

/** Draws the surfaces of `course` and the objects that stand on them. */
export default function CourseLayer({ course }) {
  const { surfaces, stripes, objects, scale } = course;
  return (
    <>
      {Object.keys(surfaces).map((kind) => (
        <Fragment key={kind}>
          <Path d={formatPolygons([surfaces[kind]])} {...SURFACE_STYLES[kind]} />
          {kind === 'fairway' && (
            <Path d={formatPolygons(stripes)} fill={coursePalette.fairwayStripe} />
          )}
        </Fragment>
      ))}
      {Object.keys(objects).flatMap((kind) =>
        objects[kind].map((position) => (
          <Sprite
            key={`${kind}:${position.x},${position.y}`}
            layers={OBJECT_SPRITES[kind]}
            position={position}
            transform={`scale(${scale})`}
          />
        )),
      )}
    </>
  );
}

CourseLayer.propTypes = {
  course: PropTypes.shape({
    surfaces: PropTypes.objectOf(pointsType).isRequired,
    stripes: PropTypes.arrayOf(pointsType).isRequired,
    objects: PropTypes.objectOf(pointsType).isRequired,
    scale: PropTypes.number.isRequired,
  }).isRequired,
};
