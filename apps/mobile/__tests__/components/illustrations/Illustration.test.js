import { loadContent } from '@redstake/content';
import { render, screen } from '@testing-library/react-native';
import Illustration from '../../../src/components/illustrations/Illustration';
import { ILLUSTRATION_SCENES } from '../../../src/components/illustrations/illustrationScenes';
import { DIAGRAM_IDS } from '../../../src/domain/relief/diagramLayouts';

const ILLUSTRATION_IDS = Object.keys(ILLUSTRATION_SCENES);
const { situations, rules, modules, lessons, questions } = loadContent('en');

it.each(ILLUSTRATION_IDS)('draws the scene %s', (id) => {
  render(<Illustration id={id} />);

  expect(screen.UNSAFE_getAllByType('RNSVGPath').length).toBeGreaterThan(0);
});

it('has an illustration for every tile, rule and module', () => {
  const ids = [
    ...situations.map(({ icon }) => icon),
    ...[...rules, ...modules].map(({ image }) => image),
  ];

  expect(ids.filter((id) => !ILLUSTRATION_IDS.includes(id))).toEqual([]);
});

it('has a diagram or illustration for every other picture in the content', () => {
  const options = situations.flatMap(({ cases }) => cases).flatMap((entry) => entry.options);
  const ids = [
    ...options.map(({ diagram }) => diagram),
    ...rules.flatMap(({ subRules }) => subRules).flatMap(({ diagrams }) => diagrams),
    ...[...lessons.flatMap(({ pages }) => pages), ...questions].flatMap(({ image }) => image ?? []),
  ];

  expect(ids.filter((id) => ![...ILLUSTRATION_IDS, ...DIAGRAM_IDS].includes(id))).toEqual([]);
});
