export const PLAY_FORMATS = ['strokePlay', 'matchPlay'];

/** Splits the options of `situationCase` that exist in `playFormat` by how they are presented. */
export function groupOptions(situationCase, playFormat) {
  const options = situationCase.options.filter(({ penalty }) => penalty[playFormat] !== null);
  return {
    choices: options.filter(({ isBreach, localRule }) => !isBreach && !localRule),
    breaches: options.filter(({ isBreach, localRule }) => isBreach && !localRule),
    localRuleOptions: options.filter(({ localRule }) => localRule),
  };
}
