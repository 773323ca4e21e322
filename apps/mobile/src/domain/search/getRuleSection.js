/** Returns the section of `ruleRef`: "17.1" for "17.1d". */
export function getRuleSection(ruleRef) {
  return ruleRef.replace(/[a-z].*$/, '');
}
