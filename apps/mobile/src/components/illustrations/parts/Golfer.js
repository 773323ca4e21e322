import PropTypes from 'prop-types';
import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Club from './Club';
import GolferHead from './GolferHead';
import Limb from './Limb';
import Placement from './Placement';
import Shadow from './Shadow';
import Shoe from './Shoe';
import { GOLFER_OUTFITS } from './golferOutfits';
import { GOLFER_POSES } from './golferPoses';

const ARM_RADII = [2.9, 2.3, 1.8];
const TROUSER_RADII = [5.2, 3.9, 2.8];
const BARE_LEG_RADII = [4.4, 3.1, 1.9];
const HAND_RADIUS = 2.5;
const SHIRT_PATH = 'M-7.4 -4Q-6.6 -14 -8.8 -25Q-8.5 -30 -3 -31H3Q8.5 -30 8.8 -24Q7 -13 7.4 -4Z';
const PELVIS_PATH = 'M-7.3 -5H7.3L7.7 1Q0 9 -7.7 1Z';

/** Returns the hand or ankle position of `joints`. */
function getLimbTip(joints) {
  const [x, y] = joints.slice(-2);
  return { x, y };
}

/** Returns a skirt outline that ends halfway down the thighs of `nearLeg` and `farLeg`. */
function buildSkirtPath(nearLeg, farLeg) {
  const [nearHipX, nearHipY, nearKneeX, nearKneeY] = nearLeg;
  const [farHipX, farHipY, farKneeX, farKneeY] = farLeg;

  return [
    `M${nearHipX - 5} ${nearHipY - 2}L${farHipX + 5} ${farHipY - 2}`,
    `L${(farHipX + farKneeX) / 2 + 7} ${(farHipY + farKneeY) / 2 + 2}`,
    `L${(nearHipX + nearKneeX) / 2 - 7} ${(nearHipY + nearKneeY) / 2 + 3}Z`,
  ].join('');
}

/** A golfer 100 units tall who faces right, with the origin on the ground between the feet. */
export default function Golfer({
  pose = 'standing',
  outfit,
  shirtColor,
  hasShadow = true,
  ...placement
}) {
  const { hip, lean, headTilt, heelLift, nearArm, farArm, nearLeg, farLeg, club } =
    GOLFER_POSES[pose];
  const { skin, hair, cap, shirt, legwear, hasPonytail, hasSkirt } = GOLFER_OUTFITS[outfit];
  const shirtFill = shirtColor ?? shirt;
  const armStyle = { radii: ARM_RADII, color: skin, sleeveColor: shirtFill };
  const legStyle = hasSkirt
    ? { radii: BARE_LEG_RADII, color: skin }
    : { radii: TROUSER_RADII, color: legwear };
  const nearHand = getLimbTip(nearArm);
  const farHand = getLimbTip(farArm);

  return (
    <Placement {...placement}>
      {hasShadow && <Shadow x={3} radius={19} />}
      {club && <Club {...club} />}
      <Limb joints={farArm} {...armStyle} />
      <Circle cx={farHand.x} cy={farHand.y} r={HAND_RADIUS} fill={skin} />
      <Limb joints={farLeg} {...legStyle} />
      <Shoe {...getLimbTip(farLeg)} />
      <Limb joints={nearLeg} {...legStyle} />
      <Shoe {...getLimbTip(nearLeg)} rotation={heelLift} />
      {hasSkirt && <Path d={buildSkirtPath(nearLeg, farLeg)} fill={legwear} />}
      <Placement x={hip[0]} y={hip[1]} rotation={lean}>
        <Path d={PELVIS_PATH} fill={legwear} />
        <Path d={SHIRT_PATH} fill={shirtFill} />
        <Path
          d="M-7.4 -5H7.4V-3H-7.4ZM-4 -31H4.6L4.4 -26.5L1 -28L-2.4 -26Z"
          fill={palette.ink}
          fillOpacity={0.25}
        />
        <Path d="M-2.4 -36H2.6V-31L1 -27.5L-2.4 -31Z" fill={skin} />
        <GolferHead
          y={-34.5}
          rotation={headTilt}
          skinColor={skin}
          hairColor={hair}
          capColor={cap}
          hasPonytail={hasPonytail}
        />
      </Placement>
      <Limb joints={nearArm} {...armStyle} />
      <Circle cx={nearHand.x} cy={nearHand.y} r={HAND_RADIUS} fill={skin} />
    </Placement>
  );
}

Golfer.propTypes = {
  pose: PropTypes.oneOf(Object.keys(GOLFER_POSES)),
  outfit: PropTypes.oneOf(Object.keys(GOLFER_OUTFITS)).isRequired,
  shirtColor: PropTypes.string,
  hasShadow: PropTypes.bool,
};
