import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import Diagram from '../../src/components/diagrams/Diagram';
import Illustration from '../../src/components/illustrations/Illustration';
import { ILLUSTRATION_SCENES } from '../../src/components/illustrations/illustrationScenes';
import { DIAGRAM_IDS } from '../../src/domain/relief/diagramLayouts';
import { createI18n } from '../../src/i18n/createI18n';
import { loadFonts } from './loadFonts';

const {
  language = 'en',
  handedness = 'right',
  kind = 'diagrams',
} = Object.fromEntries(new URLSearchParams(window.location.search));
const ids = kind === 'diagrams' ? DIAGRAM_IDS : Object.keys(ILLUSTRATION_SCENES);
document.documentElement.lang = language;
await loadFonts();

createRoot(document.querySelector('main')).render(
  <I18nextProvider i18n={createI18n(language)}>
    {ids.map((id) => (
      <figure key={id}>
        <div>
          {kind === 'diagrams' ? (
            <Diagram id={id} handedness={handedness} />
          ) : (
            <Illustration id={id} />
          )}
        </div>
        <figcaption>{id}</figcaption>
      </figure>
    ))}
  </I18nextProvider>,
);
