import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample } from '../../support/samples';

const CATEGORIES = ['Sleep', 'Fitness', 'Genomics'].map((name, order) => ({
  id: name,
  name,
  order,
}));

async function openNetworking({ user, responses } = {}) {
  const app = await renderApp({
    user,
    responses: {
      'GET /categories': CATEGORIES,
      'GET /me/blocks': [],
      ...responses,
    },
  });
  await openScreen('Tabs', { screen: 'Networking' });
  return app;
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

test.each([
  ['seeks', ['Sleep'], 'Seeks Sleep, you offer Sleep'],
  [
    'offers',
    ['Sleep', 'Fitness', 'Genomics'],
    'Offers Sleep, Fitness and Genomics, you seek all 3',
  ],
  ['role', [], 'Here as a speaker, a different role from yours'],
])('a "%s" reason is in plain words', async (kind, categoryIds, text) => {
  const reasons = [{ kind, categoryIds }];
  const match = createSample('Match', { role: 'speaker', reasons });

  await openNetworking({ responses: { 'GET /matches': [match] } });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a user without categories is asked to pick some', async () => {
  await openNetworking({
    user: { offerCategoryIds: [], seekCategoryIds: [] },
    responses: { 'GET /matches': [] },
  });

  expect(
    screen.getByText('Pick categories to get suggestions'),
  ).toBeOnTheScreen();
});

test('one switch joins networking', async () => {
  const { requests } = await openNetworking({
    user: { networkingOptIn: false },
  });

  await pressControl('switch', 'Join networking');

  expect(
    requests.find(({ operation }) => operation === 'PATCH /me').body,
  ).toEqual({ networkingOptIn: true });
});

test('the directory filters by role and category together', async () => {
  const people = [
    ['Sleep speaker', 'speaker', 'Sleep'],
    ['Fitness speaker', 'speaker', 'Fitness'],
    ['Sleep attendee', 'attendee', 'Sleep'],
  ].map(([name, role, categoryId]) =>
    createSample('DirectoryEntry', {
      id: name,
      name,
      role,
      seekCategoryIds: [categoryId],
    }),
  );
  await openNetworking({ responses: { 'GET /directory': people } });
  await pressControl('tab', 'Directory');

  await pressControl('button', 'Role');
  await pressControl('radio', 'Speaker');
  await pressControl('button', 'Category');
  await pressControl('radio', 'Sleep');

  expect(screen.getByText('1 person')).toBeOnTheScreen();
  expect(screen.getByText('Sleep speaker')).toBeOnTheScreen();
});

test('a profile says why Message is disabled', async () => {
  const profile = createSample('PublicProfile', {
    messageRefusal: 'sender_not_networking',
    meetingRefusal: null,
  });
  await renderApp({ responses: { 'GET /people/{user_id}': profile } });

  await openScreen('Profile', { userId: profile.id });

  expect(screen.getByText(/Turn on networking/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Request meeting' })).toBeEnabled();
});

test('a private profile is explained without a retry', async () => {
  const refusal = createErrorResponse(404, 'profile_private');
  await renderApp({ responses: { 'GET /people/{user_id}': refusal } });

  await openScreen('Profile', { userId: 'private' });

  expect(screen.getByText(/their profile is private/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
