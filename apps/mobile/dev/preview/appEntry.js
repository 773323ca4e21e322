import { AppRegistry } from 'react-native';
import App from '../../src/App';
import { resolveLanguage } from '../../src/domain/language';
import { createControls } from '../fakes/createControls';
import { applySeedStates } from '../seedStates';
import { createPreviewServices } from './createPreviewServices';
import { loadFonts } from './loadFonts';
import { CONTROLS_KEY, readSavedControls, SEED_STATES_KEY, subscribeToKey } from './savedControls';

const controls = createControls(readSavedControls());
const services = createPreviewServices(controls);
subscribeToKey(CONTROLS_KEY, controls.set);
// End-to-end tests load this page without the panel.
window.previewControls = controls;
// The attribute selects the regional forms of CJK glyphs.
document.documentElement.lang = resolveLanguage(null, controls.get().deviceLocales);

const seedStateNames = JSON.parse(localStorage.getItem(SEED_STATES_KEY));
localStorage.removeItem(SEED_STATES_KEY);
if (seedStateNames) await applySeedStates(services, seedStateNames);
await loadFonts();

const initialNavigationState =
  JSON.parse(new URLSearchParams(window.location.search).get('navigation')) ?? undefined;
AppRegistry.registerComponent('Redstake', () => App);
AppRegistry.runApplication('Redstake', {
  rootTag: document.getElementById('root'),
  initialProps: { services, initialNavigationState },
});
