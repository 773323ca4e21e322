import { act, screen } from '@testing-library/react-native';
import { ApiError } from '../../src/domain/ApiError';
import { DAY_MS } from '../../src/domain/time';
import { settleApp, fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { renderAsMember } from '../support/renderAsMember';
import { createUpload } from '../support/sampleMembers';

const renderGroups = (role) => renderAsMember(role, () => ({ screen: 'Groups' }));

async function renderGroup(role) {
  const context = await renderGroups(role);
  await pressButton('Saturday Flight');
  return context;
}

async function pullToRefresh() {
  const list = screen
    .UNSAFE_getAllByType('RCTScrollView')
    .findLast(({ props }) => props.refreshControl);
  await act(async () => {
    list.props.refreshControl.props.onRefresh();
  });
  await settleApp();
}

/** Chooses `label` in the open menu, and then in its confirmation. */
async function confirmMenuAction(label) {
  await pressButton(label);
  await pressButton(label);
}

describe('adding a group', () => {
  it('creates no online profile just for opening the list', async () => {
    const app = await renderApp({ tab: 'Learn', screen: 'Groups' });

    expect(screen.getByText('Play against your club')).toBeOnTheScreen();
    expect(await app.services.identityStorage.read()).toBeNull();
  });

  it('asks for a display name before the first group', async () => {
    await renderApp({ tab: 'Learn', screen: 'Groups' });

    await pressButton('Create a group');
    await fillField('Display name', 'Zoë');
    await pressButton('Save');
    await fillField('Group name', ' Sunday Flight ');
    await pressButton('Create');

    expect(await screen.findByRole('heading', { name: 'Sunday Flight' })).toBeOnTheScreen();
  });

  it('reuses the group id when a failed request is repeated', async () => {
    const { api } = await renderGroups('owner');
    const createGroup = jest
      .spyOn(api, 'createGroup')
      .mockRejectedValueOnce(new ApiError('TIMEOUT', 'timeout'));
    await pressButton('Create a group');
    await fillField('Group name', 'Sunday Flight');

    await pressButton('Create');
    await pressButton('Create');

    expect(createGroup.mock.calls[1]).toEqual(createGroup.mock.calls[0]);
  });

  it.each([
    ['ZZZZZZ', /No group has this code/],
    ['K7M', /A code has 6 letters/],
  ])('explains why the code %s fails', async (code, expectedText) => {
    await renderGroups('member');
    await pressButton('Join a group');

    await fillField('Join code', code);
    await pressButton('Join');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the group list', () => {
  it('loads on Retry after an error', async () => {
    await renderAsMember('member', ({ api }) => {
      jest
        .spyOn(api, 'listGroups')
        .mockRejectedValue(new ApiError('SERVICE_UNAVAILABLE', 'unavailable', 503));
      return { screen: 'Groups' };
    }).then(({ api }) => api.listGroups.mockRestore());

    await pressButton('Retry');

    expect(screen.getByText('Saturday Flight')).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    const { app } = await renderGroups('member');
    await app.setControls({ isOnline: false });
    await app.restart();
    expect(screen.getByText('No signal')).toBeOnTheScreen();

    await app.setControls({ isOnline: true });

    expect(screen.getByText('Saturday Flight')).toBeOnTheScreen();
  });

  it('offers a new online profile when the keychain cannot be read', async () => {
    const { app } = await renderGroups('member');
    await app.setControls({ keychainOutcome: 'readError' });
    await app.restart();

    await pressButton('Retry');
    await pressButton('Start a new online profile');

    expect(await screen.findByText('Play against your club')).toBeOnTheScreen();
  });
});

describe('a group', () => {
  it('shows a new score after pull to refresh', async () => {
    const { api, owner } = await renderGroup('member');
    await api.submitWeekly(owner.token, createUpload(7, Date.now()));

    await pullToRefresh();

    expect(screen.getByText('7/10')).toBeOnTheScreen();
  });

  it('shows last week’s leaderboard', async () => {
    const { api, owner } = await renderGroup('member');
    await api.submitWeekly(owner.token, createUpload(6, Date.now() - 7 * DAY_MS));

    await pressButton('Last week');

    expect(screen.getByText('6/10')).toBeOnTheScreen();
  });

  it('shows the end of the week in local time', async () => {
    await renderGroup('member');

    expect(screen.getByText('Ends Sunday 20:00')).toBeOnTheScreen();
  });

  it('shares an invitation that ends with its code', async () => {
    const { app, group } = await renderGroup('member');

    await pressButton('Share the join code');

    expect(app.services.share.open).toHaveBeenCalledWith({
      message: expect.stringMatching(` ${group.code}$`),
    });
  });

  it.each([
    ['member', 'Leave group'],
    ['owner', 'Delete group'],
  ])('disappears from the list when its %s chooses "%s"', async (role, label) => {
    await renderGroup(role);

    await pressButton('Group options');
    await confirmMenuAction(label);

    expect(await screen.findByText('Play against your club')).toBeOnTheScreen();
  });

  it('is renamed by its owner', async () => {
    await renderGroup('owner');
    await pressButton('Group options');
    await pressButton('Rename group');

    await fillField('Group name', 'Early Birds');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Early Birds' })).toBeOnTheScreen();
  });

  it('gets a new code from its owner', async () => {
    const { group } = await renderGroup('owner');

    await pressButton('Group options');
    await confirmMenuAction('Get a new code');

    expect(screen.getByText(/^[A-Z2-9]{6}$/)).not.toHaveTextContent(group.code);
  });

  it.each([
    ['Remove from group', 'Remove from group', /1 member$/],
    ['Report name', 'Send report', /report has been sent/],
  ])('lets its owner choose "%s" for a member', async (label, confirmation, expectedText) => {
    await renderGroup('owner');
    await pressControl('radio', 'Members');
    await pressButton('Player B');

    await pressButton(label);
    await pressButton(confirmation);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is no longer shown once the server has lost the profile', async () => {
    const { api, member } = await renderGroup('member');
    await api.deleteProfile(member.token);

    await pullToRefresh();

    expect(screen.getByText('This group isn’t available')).toBeOnTheScreen();
  });

  it('tells a member who has been removed', async () => {
    const { api, owner, member, group } = await renderGroup('member');
    await api.removeMember(owner.token, { groupId: group.id, userId: member.userId });

    await pullToRefresh();

    expect(screen.getByText(/no longer a member/)).toBeOnTheScreen();
  });
});
