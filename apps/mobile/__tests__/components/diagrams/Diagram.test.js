import { render, screen } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import { I18nextProvider } from 'react-i18next';
import Diagram from '../../../src/components/diagrams/Diagram';
import { SURFACE_STYLES } from '../../../src/components/diagrams/surfaceStyles';
import { DIAGRAM_IDS, getDiagramLayout } from '../../../src/domain/relief/diagramLayouts';
import texts from '../../../src/i18n/locales/en/diagrams.json';

async function renderDiagram(props) {
  const i18n = createInstance();
  await i18n.init({ lng: 'en', resources: { en: { diagrams: texts } } });
  return render(
    <I18nextProvider i18n={i18n}>
      <Diagram {...props} />
    </I18nextProvider>,
  );
}

it.each(DIAGRAM_IDS)('presents %s as an image with its description', async (id) => {
  await renderDiagram({ id });

  expect(screen.getByRole('img', { name: texts.descriptions[id] })).toBeOnTheScreen();
});

it('names the colour of the stakes in words', async () => {
  await renderDiagram({ id: 'back-on-line-yellow' });

  expect(screen.getByText('Yellow stakes', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('draws relief from a path differently for a left-hander', async () => {
  const rightHanded = await renderDiagram({ id: 'nearest-relief-path' });
  const leftHanded = await renderDiagram({ id: 'nearest-relief-path', handedness: 'left' });

  expect(JSON.stringify(leftHanded.toJSON())).not.toBe(JSON.stringify(rightHanded.toJSON()));
});

it('has a style for exactly the surfaces in use', () => {
  const usedKinds = DIAGRAM_IDS.flatMap((id) =>
    Object.keys(getDiagramLayout(id, 'right').course.surfaces),
  );

  expect(new Set(Object.keys(SURFACE_STYLES))).toEqual(new Set(usedKinds));
});
