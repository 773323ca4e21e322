import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { coursePalette } from '../../design-system/coursePalette';
import { GOLFER_SPRITE, MARKER_SPRITES, STANCE_SPRITE } from './markerSprites';
import { OBJECT_SPRITES } from './objectSprites';
import { formatPolygons, formatPolylines } from './pathData';
import { pointsType, pointType } from './propTypes';
import RulingLines from './RulingLines';
import Sprite from './Sprite';

function getGolferPlacement({ position, rotation, handedness }) {
  const degrees = ((rotation * 180) / Math.PI).toFixed(1);
  return { position, transform: `rotate(${degrees}) scale(${handedness === 'left' ? -1 : 1} 1)` };
}

/** Draws the relief area, lines, hole, golfer and markers of `layout`. */
export default function RulingLayer({ layout }) {
  const { course, reliefArea, hatchLines, lines, golfer, markers } = layout;
  return (
    <>
      {golfer && <Sprite layers={STANCE_SPRITE} {...getGolferPlacement(golfer)} />}
      {reliefArea.length > 0 && (
        <>
          <Path
            d={formatPolygons(reliefArea)}
            fill={coursePalette.white}
            fillOpacity={0.82}
            stroke={coursePalette.clubGreen}
            strokeWidth={1.2}
          />
          <Path
            d={formatPolylines(hatchLines)}
            fill="none"
            stroke={coursePalette.clubGreen}
            strokeWidth={1.2}
            strokeOpacity={0.5}
          />
        </>
      )}
      <RulingLines lines={lines} />
      <Sprite
        layers={OBJECT_SPRITES.flag}
        position={course.hole}
        transform={`scale(${Math.max(1, course.scale)})`}
      />
      {golfer && <Sprite layers={GOLFER_SPRITE} {...getGolferPlacement(golfer)} />}
      {markers.map(({ kind, position }) => (
        <Sprite
          key={`${kind}:${position.x},${position.y}`}
          layers={MARKER_SPRITES[kind]}
          position={position}
        />
      ))}
    </>
  );
}

RulingLayer.propTypes = {
  layout: PropTypes.shape({
    course: PropTypes.shape({ hole: pointType, scale: PropTypes.number }).isRequired,
    reliefArea: PropTypes.arrayOf(pointsType).isRequired,
    hatchLines: PropTypes.arrayOf(pointsType).isRequired,
    lines: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
    golfer: PropTypes.shape({
      position: pointType,
      rotation: PropTypes.number,
      handedness: PropTypes.string,
    }),
    markers: PropTypes.arrayOf(PropTypes.shape({ kind: PropTypes.string, position: pointType }))
      .isRequired,
  }).isRequired,
};
