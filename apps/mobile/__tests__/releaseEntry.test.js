import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import './services/nativeModules';
import App from '../src/App';
import { unavailableBilling } from '../src/services/unavailableBilling';

const SERVER_URL = 'https://redstake.example';
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function launchApp() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Redstake');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  return screen.findByRole('heading', { name: 'Where’s your ball?' });
}

describe('the release entry', () => {
  beforeAll(() => {
    jest.useFakeTimers();
    process.env.REDSTAKE_SERVER_URL = SERVER_URL;
    jest.requireActual('../index');
  });

  it('opens on Caddie after a fresh install without a connection', async () => {
    expect(await launchApp()).toBeOnTheScreen();
  });

  it('uses the configured server and no fake store', async () => {
    await launchApp();

    expect(screen.UNSAFE_getByType(App).props.services).toMatchObject({
      serverUrl: SERVER_URL,
      billing: unavailableBilling,
    });
  });
});
