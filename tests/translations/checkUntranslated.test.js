import { describe, expect, it } from 'vitest';
import { checkUntranslated } from './checkUntranslated.js';

describe('checkUntranslated', () => {
  const source = 'Take relief. Drop a ball within one club-length.';

  it.each([
    ['an identical sentence', 'Drop a ball within one club-length'],
    ['a nearly identical sentence', 'Droppe a ball within one club-length'],
    ['function words that the source lacks', 'Droppe einen Ball, if you want to'],
  ])('reports %s', (_title, sentence) => {
    const translation = `Nimm Erleichterung. ${sentence}.`;

    expect(checkUntranslated({ source, translation, language: 'de' })).toBe(
      `has English text: "${sentence}"`,
    );
  });

  it.each([
    ['de', 'Page not found'],
    ['ja', 'Delete group'],
  ])('reports the unchanged %s label %j', (language, label) => {
    expect(checkUntranslated({ source: label, translation: label, language })).toContain(label);
  });

  it.each([
    ['de', 'Ball in penalty area', 'Ball in Penalty Area'],
    ['nl', 'The ball is in the water', 'De bal is in het water'],
    ['nl', 'Start quiz', 'Start quiz'],
    ['nl', 'Rub of the green', 'Rub of the green'],
    ['sv', 'Out of bounds', 'Out of bounds'],
    ['fr', 'Module {{moduleIndex}}: {{title}}', 'Module {{moduleIndex}} : {{title}}'],
    ['ja', 'The R&A and the USGA', 'The R&AとUSGA'],
    ['ko', 'Redstake Premium', 'Redstake Premium'],
  ])('accepts the %s translation of %j', (language, english, translation) => {
    expect(checkUntranslated({ source: english, translation, language })).toBeNull();
  });
});
