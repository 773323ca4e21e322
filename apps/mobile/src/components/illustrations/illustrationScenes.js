import * as bunkers from './scenes/bunkers';
import * as greens from './scenes/greens';
import * as lostAndOut from './scenes/lostAndOut';
import * as obstructions from './scenes/obstructions';
import * as unplayable from './scenes/unplayable';
import * as water from './scenes/water';

/** Maps each illustration id to the component that draws it in the 320×170 viewBox. */
export const ILLUSTRATION_SCENES = {
  bunker: bunkers.BunkerScene,

  'putting-green': greens.PuttingGreenScene,

  'lost-ball': lostAndOut.LostBallScene,
  'out-of-bounds': lostAndOut.OutOfBoundsScene,

  'cart-path': obstructions.CartPathScene,

  'unplayable-bush': unplayable.UnplayableBushScene,

  'red-penalty-area': water.RedPenaltyAreaScene,
};
