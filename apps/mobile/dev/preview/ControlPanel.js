import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { DEFAULT_CONTROLS } from '../fakes/createControls';
import { SEED_STATES } from '../seedStates';
import {
  CONTROLS_KEY,
  readSavedControls,
  SEED_STATES_KEY,
  SHARED_CONTENT_KEY,
  subscribeToKey,
} from './savedControls';

const LOCALES = [
  'en-GB',
  'en-US',
  'nl-NL',
  'de-DE',
  'fr-FR',
  'es-ES',
  'zh-CN',
  'ja-JP',
  'ko-KR',
  'sv-SE',
  'it-IT',
];

const FIELDS = [
  { name: 'deviceName', label: 'User', values: ['phone-a', 'phone-b', 'phone-c'] },
  { name: 'isOnline', label: 'Online', values: [true, false] },
  {
    name: 'deviceLocales',
    label: 'Device locales',
    values: [...LOCALES.map((locale) => [locale]), ['it-IT', 'sv-SE']],
  },
  { name: 'storeAccount', label: 'Store account', values: ['account-a', 'account-b'] },
  {
    name: 'billingOutcome',
    label: 'Billing',
    values: ['purchased', 'pending', 'cancelled', 'failed', 'unreachable', 'delay'],
  },
  { name: 'renewsSubscription', label: 'Subscription renews', values: [true, false] },
  { name: 'coachOutcome', label: 'Coach', values: ['answer', 'refusal', 'error', 'delay'] },
  { name: 'cameraPermission', label: 'Camera', values: ['granted', 'denied'] },
  { name: 'libraryPermission', label: 'Photo library', values: ['granted', 'denied'] },
  { name: 'storageOutcome', label: 'Storage', values: ['ok', 'readError', 'writeError'] },
  { name: 'keychainOutcome', label: 'Keychain', values: ['ok', 'readError'] },
];

const CLOCK_STEPS_MS = {
  '+3 min': 3 * MINUTE_MS,
  '+30 min': 30 * MINUTE_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

/** Sets how the preview's fakes behave. */
export default function ControlPanel({ onRestart }) {
  const [controls, setControls] = useState(() => ({ ...DEFAULT_CONTROLS, ...readSavedControls() }));
  const [sharedContent, setSharedContent] = useState(null);
  useEffect(() => subscribeToKey(SHARED_CONTENT_KEY, setSharedContent), []);

  function setControl(name, value) {
    const nextControls = { ...controls, [name]: value };
    setControls(nextControls);
    localStorage.setItem(CONTROLS_KEY, JSON.stringify(nextControls));
    if (name === 'deviceName') onRestart();
  }

  function applySeedState(name) {
    localStorage.setItem(SEED_STATES_KEY, JSON.stringify([name]));
    onRestart();
  }

  function resetEverything() {
    localStorage.clear();
    window.location.reload();
  }

  return (
    <>
      <h1>Redstake preview</h1>
      {FIELDS.map(({ name, label, values }) => (
        <label key={name} htmlFor={name}>
          {label}
          <select
            id={name}
            value={String(controls[name])}
            onChange={(event) => setControl(name, values[event.target.selectedIndex])}
          >
            {values.map((value) => (
              <option key={String(value)}>{String(value)}</option>
            ))}
          </select>
        </label>
      ))}
      <h2>Clock: {new Date(Date.now() + controls.clockOffsetMs).toLocaleString()}</h2>
      {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
        <button
          key={label}
          type="button"
          onClick={() => setControl('clockOffsetMs', controls.clockOffsetMs + stepMs)}
        >
          {label}
        </button>
      ))}
      <button type="button" onClick={() => setControl('clockOffsetMs', 0)}>
        Now
      </button>
      <h2>Seed states</h2>
      {Object.keys(SEED_STATES).map((name) => (
        <button key={name} type="button" onClick={() => applySeedState(name)}>
          {name}
        </button>
      ))}
      <h2>App</h2>
      <button type="button" onClick={onRestart}>
        Restart
      </button>
      <button type="button" onClick={resetEverything}>
        Reset everything
      </button>
      {sharedContent && (
        <>
          <h2>Share sheet</h2>
          <p>
            {sharedContent.message}{' '}
            <a href={sharedContent.url} target="_blank" rel="noreferrer">
              {sharedContent.url}
            </a>
          </p>
        </>
      )}
    </>
  );
}

ControlPanel.propTypes = { onRestart: PropTypes.func.isRequired };
