import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A golf shoe that points right, with the origin at the ankle. */
export default function Shoe(placement) {
  return (
    <Placement {...placement}>
      <Path d="M-3 -0.6H2.4Q4 1.2 7.4 1.8Q9.6 2.4 9.4 4.2H-3.4Z" fill={palette.white} />
      <Path d="M2.4 -0.6Q3.4 0.6 5 1.2L3.4 4.2H0.4Z" fill={palette.soil} />
      <Curve d="M-3 4.4H9" color={palette.charcoal} width={1.1} />
    </Placement>
  );
}
