import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Foliage from './Foliage';
import Placement from './Placement';
import Shadow from './Shadow';

/** A broadleaf tree about 105 units tall, with the origin at the base of its trunk. */
export default function Tree(placement) {
  return (
    <Placement {...placement}>
      <Shadow x={5} radius={30} />
      <Path d="M-9 1Q-4 -8 -5 -50H5Q4 -8 9 1Z" fill={palette.soil} />
      <Path
        d="M3 1Q1 -16 1 -30L-5 -34V-50H5Q4 -8 9 1Z"
        fill={palette.soilDark}
        fillOpacity={0.45}
      />
      <Foliage y={-68} />
    </Placement>
  );
}
