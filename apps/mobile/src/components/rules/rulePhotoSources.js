/** The imported image file of each id in `Rule.photos`. docs/content.md explains how to add one. */
export const RULE_PHOTO_SOURCES = {};
