import PropTypes from 'prop-types';
import { OBJECT_SPRITES } from './objectSprites';
import { pointsType } from './propTypes';
import Sprite from './Sprite';
import Surface from './Surface';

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
        <Surface key={kind} kind={kind} outline={surfaces[kind]} stripes={stripes[kind]} />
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
