jest.mock('../../src/App', () => 'App');

/** Evaluates the debug entry as if loaded from `scriptURL`, and returns the services it gives App. */
function loadServices(scriptURL) {
  jest.resetModules();
  jest.requireActual('../services/nativeModules');
  const { AppRegistry, NativeModules } = jest.requireActual('react-native');
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../dev/index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const renderRoot = getRootComponent();
  return renderRoot().props.services;
}

describe('the debug entry', () => {
  it.each([
    ['http://localhost:8081/dev/index.bundle?platform=ios', 'http://localhost:3000'],
    ['http://10.0.2.2:8081/dev/index.bundle?platform=android', 'http://10.0.2.2:3000'],
    ['http://192.0.2.7:8081/dev/index.bundle?platform=ios', 'http://192.0.2.7:3000'],
    ['file:///Redstake.app/main.jsbundle', 'http://localhost:3000'],
  ])('derives the server address from %s', (scriptURL, expectedUrl) => {
    expect(loadServices(scriptURL).serverUrl).toBe(expectedUrl);
  });

  it('offers the plans of the fake store', async () => {
    const { billing } = loadServices('http://localhost:8081/dev/index.bundle');

    await expect(billing.getPlans()).resolves.toHaveLength(3);
  });
});
