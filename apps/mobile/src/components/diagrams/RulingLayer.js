import PropTypes from 'prop-types';
import { GOLFER_SPRITE, MARKER_SPRITES } from './markerSprites';
import { pointType } from './propTypes';
import RulingLines from './RulingLines';
import Sprite from './Sprite';

function formatGolferTransform({ rotation, handedness }) {
  const degrees = ((rotation * 180) / Math.PI).toFixed(1);
  return `rotate(${degrees}) scale(${handedness === 'left' ? -1 : 1} 1)`;
}

/** Draws the lines, the golfer and the markers of a ruling. */
export default function RulingLayer({ lines, golfer, markers }) {
  return (
    <>
      <RulingLines lines={lines} />
      {golfer && (
        <Sprite
          layers={GOLFER_SPRITE}
          position={golfer.position}
          transform={formatGolferTransform(golfer)}
        />
      )}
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
  lines: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
  golfer: PropTypes.shape({
    position: pointType,
    rotation: PropTypes.number,
    handedness: PropTypes.string,
  }),
  markers: PropTypes.arrayOf(PropTypes.shape({ kind: PropTypes.string, position: pointType }))
    .isRequired,
};
