import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { renderAsMember } from '../support/renderAsMember';

const CERTIFICATE_ROUTE = { rootScreen: 'Certificate', params: { examId: 'module-1' } };

describe('settings', () => {
  it('explains why a name with a bidirectional override is refused', async () => {
    await renderApp({ tab: 'Profile' });
    await pressButton('Add a display name');

    await fillField('Display name', 'Player\u202eA');
    await pressButton('Save');

    expect(screen.getByText(/hidden control characters/)).toBeOnTheScreen();
  });

  it('applies a chosen language at once, and keeps it after a restart', async () => {
    const app = await renderApp({ tab: 'Profile', screen: 'Language' });

    await pressControl('radio', 'Svenska');
    expect(screen.getByRole('heading', { name: 'Språk' })).toBeOnTheScreen();

    await app.restart();
    expect(screen.getByRole('heading', { name: 'Språk' })).toBeOnTheScreen();
  });

  it.each([
    ['Dark', '#EEF4EF', 'light-content'],
    ['Sunlight', '#000000', 'dark-content'],
  ])('applies the %s theme to the text and the status bar', async (name, color, barStyle) => {
    await renderApp({ tab: 'Profile', screen: 'Appearance' });

    await pressControl('radio', name);

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color });
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
  });

  it('states the version, the rules edition and the independence', async () => {
    await renderApp({ tab: 'Profile' });

    await pressButton('About Redstake');

    expect(screen.getByText(/^Version \d/)).toBeOnTheScreen();
    expect(screen.getByText(/2023 edition/)).toBeOnTheScreen();
    expect(screen.getByText(/not affiliated/)).toBeOnTheScreen();
  });
});

describe('the subscription', () => {
  it('shows its plan and the end of its trial', async () => {
    await renderApp({ tab: 'Profile', seeds: ['premium'] });

    expect(screen.getByText('Premium · Yearly')).toBeOnTheScreen();
    expect(screen.getByText('Free trial until 26 September 2026')).toBeOnTheScreen();
  });

  it('links to the store’s management page', async () => {
    const { services } = await renderApp({ tab: 'Profile', seeds: ['premium'] });

    await pressButton('Manage subscription');

    expect(services.links.openUrl).toHaveBeenCalledWith(services.billing.managementUrl);
  });
});

describe('a certificate', () => {
  async function shareCertificate() {
    const app = await renderApp({ tab: 'Profile', seeds: ['courseStarted'] });
    await pressButton('Module 1: The basics');
    await pressButton('Share');
    await fillField('Display name', 'Player A');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Stop sharing' });
    return app;
  }

  it('opens the share sheet with the URL of its page', async () => {
    const { services } = await shareCertificate();

    expect(services.share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'https://redstake.example/c/sample-module-1' }),
    );
  });

  it('names its holder after an offline restart', async () => {
    const app = await shareCertificate();
    await app.setControls({ isOnline: false });

    await app.restart(CERTIFICATE_ROUTE);

    expect(screen.getByText('Awarded to Player A')).toBeOnTheScreen();
  });

  it('cannot be unpublished from a backup that lacks the identity', async () => {
    const app = await shareCertificate();
    await app.services.identityStorage.clear();

    await app.restart(CERTIFICATE_ROUTE);

    expect(screen.queryByText('Stop sharing')).not.toBeOnTheScreen();
  });

  it('can be unpublished', async () => {
    const app = await shareCertificate();
    await pressButton('Stop sharing');

    await pressButton('Stop sharing');

    expect(app.readStoredData('progress').certificates['module-1'].publicSlug).toBeNull();
  });
});

describe('deleting the online data', () => {
  async function openConfirmation() {
    const context = await renderAsMember('owner', () => ({ screen: 'Groups' }));
    await pressButton('Profile');
    await pressButton('Delete my online data');
    return context;
  }

  it('names the owned groups, and says that a subscription continues', async () => {
    await openConfirmation();

    expect(screen.getByText(/• Saturday Flight.*A subscription continues/)).toBeOnTheScreen();
  });

  it('leaves no profile, even with online screens still open', async () => {
    const { app, api, owner } = await openConfirmation();

    await pressButton('Delete permanently');

    expect(await screen.findByText('Add a display name')).toBeOnTheScreen();
    expect(await app.services.identityStorage.read()).toBeNull();
    await expect(api.getProfile(owner.token)).rejects.toMatchObject({ code: 'INVALID_TOKEN' });
  });
});
