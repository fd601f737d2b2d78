import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import * as format from '@/features/groups/format';
import { advanceTime, pressButton, renderApp } from '../support';
import { createGroupFixture, findMemberRow, listRowNicknames, POLL_INTERVAL_MS } from './fixtures';
import { createQuizAttempt } from '../support/quiz';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** `onPoll` is called for each dashboard request after the first render. */
async function renderPolledDashboard() {
  const fixture = await createGroupFixture();
  const member = await fixture.addMember('Maple_Fox');
  await fixture.addMember('Neon_Lynx');
  const onPoll = jest.fn();
  const { createSharedStore } = fixture.server;
  fixture.server.createSharedStore = (tokenStorage) => {
    const store = createSharedStore(tokenStorage);
    return {
      ...store,
      getGroupMembers(request) {
        onPoll();
        return store.getGroupMembers(request);
      },
    };
  };
  const rendered = await fixture.renderDashboard();
  await findMemberRow('Maple_Fox');
  onPoll.mockClear();
  return { ...fixture, ...rendered, member, onPoll };
}

/** Each render of a row formats its member's last active date. */
function trackRowRenders() {
  const spy = jest.spyOn(format, 'formatLastActive').mockClear();
  return () => spy.mock.calls.map(([member]) => member.nickname);
}

test('a visible dashboard polls every 5 seconds', async () => {
  const { onPoll } = await renderPolledDashboard();
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(onPoll).toHaveBeenCalledTimes(3);
});

test('a dashboard under another screen does not poll', async () => {
  const { onPoll } = await renderPolledDashboard();
  await pressButton('Group settings');
  await screen.findByText('Close group');
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(onPoll).not.toHaveBeenCalled();
});

test('a dashboard in the background does not poll', async () => {
  const { onPoll } = await renderPolledDashboard();
  await setAppState('background');
  await advanceTime(3 * POLL_INTERVAL_MS);
  expect(onPoll).not.toHaveBeenCalled();
});

test('a dashboard is fetched at once when the app returns to the foreground', async () => {
  const { onPoll } = await renderPolledDashboard();
  await setAppState('background');
  await setAppState('active');
  await advanceTime(100);
  expect(onPoll).toHaveBeenCalledTimes(1);
});

test('a poll that changes nothing renders no row', async () => {
  const { onPoll } = await renderPolledDashboard();
  const listRenderedNicknames = trackRowRenders();
  await advanceTime(2 * POLL_INTERVAL_MS);
  expect(onPoll).toHaveBeenCalled();
  expect(listRenderedNicknames()).toEqual([]);
});

test('a poll that changes one member renders only that row', async () => {
  const { member } = await renderPolledDashboard();
  const listRenderedNicknames = trackRowRenders();
  await member.store.pushProgress({ body: createQuizAttempt(80) });
  await advanceTime(2 * POLL_INTERVAL_MS);
  expect(listRenderedNicknames()).toEqual(['Maple_Fox']);
});

test('pulling down fetches before the next poll', async () => {
  const { addMember } = await renderPolledDashboard();
  await addMember('Zesty_Yak');

  await act(async () => screen.getByTestId('member-list').props.refreshControl.props.onRefresh());
  await advanceTime(500);

  expect(listRowNicknames()).toContain('Zesty_Yak');
});

test('an offline start shows the cached dashboard with the Offline banner', async () => {
  const { app, device, dashboardUrl } = await renderPolledDashboard();
  await app.unmount();
  device.setOnline(false);

  await renderApp(device, dashboardUrl);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(listRowNicknames()).toEqual(['Maple_Fox', 'Neon_Lynx']);
});
