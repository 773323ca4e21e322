import PropTypes from 'prop-types';
import { Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A golf bag with clubs, 76 units tall, with the origin at the centre of its base. */
export default function Bag({ color = palette.red, ...placement }) {
  return (
    <Placement {...placement}>
      <Curve
        d="M-7 -50L-12 -63M-4 -50L-6 -70M0 -50L2 -72M3 -50L7 -65M6 -50L11 -59M-2 -50V-60"
        color={palette.stormCloud}
        width={1.3}
      />
      <Path
        d="M-5 -69C-3 -76 -16 -78 -16 -72C-16 -68 -9 -68 -5 -69ZM1 -71C0 -79 14 -79 13 -73C12 -70 6 -70 1 -71Z"
        fill={palette.charcoal}
      />
      <Path
        d="M6 -66l8 -2q3 3 0 5l-7 -1ZM10 -60l8 -1q2 3 -1 5l-7 -2ZM-11 -64l-8 -1q-2 3 1 5l7 -2ZM-1 -61l-7 -3q-3 3 0 5h6Z"
        fill={palette.steel}
      />
      <Curve d="M-9 -46C-23 -44 -21 -24 -9 -19" color={palette.charcoal} width={2.8} />
      <Rect x={4} y={-29} width={13} height={24} rx={5} fill={palette.charcoal} />
      <Path d="M-11 -50H11L10 -2H-10Z" fill={color} />
      <Path d="M-10.8 -42H10.8V-37H-10.8Z" fill={palette.white} />
      <Path d="M5 -50H11L10 -2H5ZM-7 -30H2V-10H-7Z" fill={palette.ink} fillOpacity={0.18} />
      <Curve d="M-5 -26H0M13 -23V-13" color={palette.white} width={1} />
      <Rect x={-12} y={-53} width={24} height={5} rx={2} fill={palette.charcoal} />
      <Rect x={-11} y={-5} width={22} height={5} rx={2} fill={palette.charcoal} />
    </Placement>
  );
}

Bag.propTypes = { color: PropTypes.string };
