import * as bunkers from './scenes/bunkers';
import * as course from './scenes/course';
import * as emptyStates from './scenes/emptyStates';
import * as equipment from './scenes/equipment';
import * as etiquette from './scenes/etiquette';
import * as greens from './scenes/greens';
import * as groundConditions from './scenes/groundConditions';
import * as lostAndOut from './scenes/lostAndOut';
import * as movedBall from './scenes/movedBall';
import * as obstructions from './scenes/obstructions';
import * as people from './scenes/people';
import * as procedures from './scenes/procedures';
import * as tees from './scenes/tees';
import * as unplayable from './scenes/unplayable';
import * as water from './scenes/water';

/** Maps each illustration id to the component that draws it in the 320×170 viewBox. */
export const ILLUSTRATION_SCENES = {
  bunker: bunkers.BunkerScene,
  'bunker-rake': bunkers.BunkerRakeScene,
  'bunker-leaves': bunkers.BunkerLeavesScene,
  'bunker-plugged': bunkers.BunkerPluggedScene,
  'bunker-flooded': bunkers.BunkerFloodedScene,
  'bunker-shot': bunkers.BunkerShotScene,

  'course-overview': course.CourseOverviewScene,
  'fairway-ball': course.FairwayBallScene,
  'rough-ball': course.RoughBallScene,
  'hillside-ball': course.HillsideBallScene,
  'trees-ball': course.TreesBallScene,
  clubhouse: course.ClubhouseScene,
  'practice-range': course.PracticeRangeScene,

  'no-signal': emptyStates.NoSignalScene,
  trophy: emptyStates.TrophyScene,
  'empty-fairway': emptyStates.EmptyFairwayScene,

  'golf-bag': equipment.GolfBagScene,
  'damaged-club': equipment.DamagedClubScene,
  rangefinder: equipment.RangefinderScene,
  'alignment-club': equipment.AlignmentClubScene,
  scorecard: equipment.ScorecardScene,
  leaderboard: equipment.LeaderboardScene,

  fore: etiquette.ForeScene,
  lightning: etiquette.LightningScene,
  greenkeeper: etiquette.GreenkeeperScene,
  'group-ahead': etiquette.GroupAheadScene,
  'practice-swing-safety': etiquette.PracticeSwingSafetyScene,
  'raking-bunker': etiquette.RakingBunkerScene,
  'trolley-by-green': etiquette.TrolleyByGreenScene,
  'phone-on-course': etiquette.PhoneOnCourseScene,
  'golf-cart': etiquette.GolfCartScene,

  'putting-green': greens.PuttingGreenScene,
  putting: greens.PuttingScene,
  'ball-marker': greens.BallMarkerScene,
  'pitch-mark': greens.PitchMarkScene,
  flagstick: greens.FlagstickScene,
  'flagstick-removed': greens.FlagstickRemovedScene,
  'ball-on-lip': greens.BallOnLipScene,
  'two-balls-on-green': greens.TwoBallsOnGreenScene,
  'green-puddle': greens.GreenPuddleScene,

  puddle: groundConditions.PuddleScene,
  'ground-under-repair': groundConditions.GroundUnderRepairScene,
  'animal-hole': groundConditions.AnimalHoleScene,
  'embedded-ball': groundConditions.EmbeddedBallScene,
  'divot-hole': groundConditions.DivotHoleScene,
  'wrong-green': groundConditions.WrongGreenScene,
  'no-play-zone': groundConditions.NoPlayZoneScene,
  'dangerous-animal': groundConditions.DangerousAnimalScene,
  'muddy-ball': groundConditions.MuddyBallScene,

  'lost-ball': lostAndOut.LostBallScene,
  'out-of-bounds': lostAndOut.OutOfBoundsScene,
  searching: lostAndOut.SearchingScene,
  'boundary-fence': lostAndOut.BoundaryFenceScene,
  'provisional-ball': lostAndOut.ProvisionalBallScene,

  'ball-moved': movedBall.BallMovedScene,
  'wind-ball': movedBall.WindBallScene,
  'animal-takes-ball': movedBall.AnimalTakesBallScene,
  'ball-hits-bag': movedBall.BallHitsBagScene,
  'two-balls-fairway': movedBall.TwoBallsFairwayScene,
  'double-hit': movedBall.DoubleHitScene,

  'cart-path': obstructions.CartPathScene,
  'sprinkler-head': obstructions.SprinklerHeadScene,
  bench: obstructions.BenchScene,
  'movable-obstruction': obstructions.MovableObstructionScene,
  'loose-impediments': obstructions.LooseImpedimentsScene,
  'overhanging-branch': obstructions.OverhangingBranchScene,

  advice: people.AdviceScene,
  caddie: people.CaddieScene,
  handshake: people.HandshakeScene,
  disagreement: people.DisagreementScene,
  referee: people.RefereeScene,
  'match-play': people.MatchPlayScene,
  partners: people.PartnersScene,
  team: people.TeamScene,
  'adaptive-golfer': people.AdaptiveGolferScene,

  'dropping-ball': procedures.DroppingBallScene,
  'measuring-relief': procedures.MeasuringReliefScene,
  'identify-ball': procedures.IdentifyBallScene,
  'damaged-ball': procedures.DamagedBallScene,
  'golf-swing': procedures.GolfSwingScene,

  'teeing-area': tees.TeeingAreaScene,
  'ball-off-tee': tees.BallOffTeeScene,
  'missed-swing': tees.MissedSwingScene,
  'outside-tee-markers': tees.OutsideTeeMarkersScene,
  'tee-time': tees.TeeTimeScene,
  'order-of-play': tees.OrderOfPlayScene,

  'unplayable-bush': unplayable.UnplayableBushScene,
  'ball-in-tree': unplayable.BallInTreeScene,
  'tree-roots': unplayable.TreeRootsScene,

  'red-penalty-area': water.RedPenaltyAreaScene,
  'yellow-penalty-area': water.YellowPenaltyAreaScene,
  'dry-penalty-area': water.DryPenaltyAreaScene,
  bridge: water.BridgeScene,
};
