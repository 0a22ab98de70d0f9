import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildUser } from '../../../test/builders/users';
import { buildVideo } from '../../../test/builders/videos';
import { advanceTimers, api, renderScreen } from '../../../test/renderScreen';
import { buildPage, stubPage } from '../../../test/stubs';
import { invalidateVideos } from '../../api/videos';
import * as money from '../../lib/money';

const LIKE_URL = '/videos/video-1/like';
const galataVideo = buildVideo();
const railVideo = buildVideo({ id: 'video-2', title: 'Bosphorus 50-50', tags: ['rail'], likeCount: 862 });

const getLikeButton = () => screen.getByRole('checkbox', { name: /^Like Galata ollie/ });

function expectLike(isLiked, likeCount) {
  const name = `Like Galata ollie, ${likeCount} likes`;
  expect(screen.getByRole('checkbox', { name, checked: isLiked })).toBeOnTheScreen();
}

function renderVideos(options = { user: buildUser() }) {
  stubPage('/videos', [galataVideo, railVideo]);
  return renderScreen('Videos', options);
}

function stubTagFilter() {
  api
    .onGet('/videos')
    .reply(({ params }) => [200, buildPage(params.tag === 'rail' ? [railVideo] : [galataVideo, railVideo])]);
}

/** A like API with 7 other likes. Its requests wait for `answerNewestFirst`, which applies them in reverse order. */
function stubReorderingLikeApi() {
  const waitingRequests = [];
  const state = { isLiked: false, likeCount: 7 };
  api.onGet('/videos/video-1').reply(() => [200, { ...galataVideo, ...state }]);
  api.onAny(LIKE_URL).reply(({ method }) => new Promise((resolve) => waitingRequests.push({ method, resolve })));

  async function answerNewestFirst() {
    while (waitingRequests.length > 0) {
      const { method, resolve } = waitingRequests.pop();
      Object.assign(state, method === 'put' ? { isLiked: true, likeCount: 8 } : { isLiked: false, likeCount: 7 });
      resolve([200, { ...state }]);
      await advanceTimers();
    }
  }
  return { state, answerNewestFirst };
}

describe('the list', () => {
  it('shows the title, duration and like count of a video', async () => {
    await renderVideos({});

    expect(screen.getByRole('button', { name: 'Play Galata ollie, 0:42' })).toBeOnTheScreen();
    expectLike(false, 7);
  });

  it('appends the next page', async () => {
    api
      .onGet('/videos')
      .reply(({ params }) => [200, params.cursor ? buildPage([railVideo]) : buildPage([galataVideo], 'next')]);
    await renderScreen('Videos');

    expect(await screen.findByText('Bosphorus 50-50')).toBeOnTheScreen();
    expect(screen.getByText('Galata ollie')).toBeOnTheScreen();
  });

  it('filters by a tapped tag', async () => {
    stubTagFilter();
    const { actor } = await renderScreen('Videos');

    await pressByRole(actor, 'Videos tagged #rail');

    expect(screen.getByText('Bosphorus 50-50')).toBeOnTheScreen();
    expect(screen.queryByText('Galata ollie')).toBeNull();
  });

  it('clears the tag filter with All', async () => {
    stubTagFilter();
    const { actor } = await renderScreen('Videos', { params: { tag: 'rail' } });

    await pressByRole(actor, 'All', 'radio');

    expect(screen.getByText('Galata ollie')).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    stubPage('/videos', []);
    await renderScreen('Videos');

    expect(screen.getByRole('heading', { name: 'No videos yet' })).toBeOnTheScreen();
  });

  it('loads after a failure and a retry', async () => {
    api.onGet('/videos').networkErrorOnce();
    const { actor } = await renderVideos({});

    await actor.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Galata ollie')).toBeOnTheScreen();
  });

  it('shares the link of the public page', async () => {
    const { actor, services } = await renderVideos({});

    await actor.press(screen.getByRole('button', { name: 'Share Galata ollie' }));

    expect(services.shareText).toHaveBeenCalledWith(`Galata ollie\n${galataVideo.shareUrl}`);
  });
});

describe('a like', () => {
  it('shows before the server answers', async () => {
    const { answerNewestFirst } = stubReorderingLikeApi();
    const { actor } = await renderVideos();

    await actor.press(getLikeButton());

    expectLike(true, 8);
    await answerNewestFirst();
  });

  it.each([
    [5, true, 8],
    [4, false, 7],
  ])(
    'after %i fast taps with reordered replies is %s with %i likes in the list and the player',
    async (tapCount, isLiked, likeCount) => {
      const { state, answerNewestFirst } = stubReorderingLikeApi();
      const { actor } = await renderVideos();

      for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) await actor.press(getLikeButton());
      await answerNewestFirst();

      expect(state).toEqual({ isLiked, likeCount });
      expectLike(isLiked, likeCount);
      await actor.press(screen.getByRole('button', { name: /^Play Galata ollie/ }));
      await screen.findByRole('heading', { name: 'Galata ollie' });
      expectLike(isLiked, likeCount);
    },
  );

  it('rolls back when the server refuses', async () => {
    api.onPut(LIKE_URL).reply(429, { code: 'rate_limited', message: '' });
    const { actor } = await renderVideos();

    await actor.press(getLikeButton());
    await advanceTimers();

    expectLike(false, 7);
    expect(screen.getByText('Too many attempts. Please try again later.')).toBeOnTheScreen();
  });

  it('that the server stored shows although its response was lost', async () => {
    api.onPut(LIKE_URL).networkError();
    const { actor } = await renderVideos();
    stubPage('/videos', [buildVideo({ isLiked: true, likeCount: 8 })]);

    await actor.press(getLikeButton());
    await advanceTimers();

    expectLike(true, 8);
  });

  it('is not undone by a list response that was read before it', async () => {
    api.onPut(LIKE_URL).reply(200, { isLiked: true, likeCount: 8 });
    const { actor } = await renderVideos();
    let resolveStaleResponse;
    const staleResponse = new Promise((resolve) => (resolveStaleResponse = resolve));
    api
      .onGet('/videos')
      .reply(() =>
        api.history.put.length === 0 ? staleResponse : [200, buildPage([buildVideo({ isLiked: true, likeCount: 8 })])],
      );
    invalidateVideos();
    await advanceTimers();

    await actor.press(getLikeButton());
    await advanceTimers();
    resolveStaleResponse([200, buildPage([galataVideo])]);
    await advanceTimers();

    expectLike(true, 8);
  });

  it('shows on Home', async () => {
    api.onGet('/home').reply(200, { banners: [], newProducts: [], latestVideos: [galataVideo] });
    stubPage('/videos', [galataVideo]);
    api.onPut(LIKE_URL).reply(200, { isLiked: true, likeCount: 8 });
    const { actor } = await renderScreen('Home', { user: buildUser() });
    await pressByRole(actor, 'Videos', 'tab');

    await actor.press(getLikeButton());
    await advanceTimers();
    await actor.press(screen.getByRole('tab', { name: 'Home' }));

    expect(await screen.findByRole('button', { name: 'Play Galata ollie, 0:42, 8 likes' })).toBeOnTheScreen();
  });

  it('re-renders only its own row', async () => {
    api.onPut(LIKE_URL).reply(200, { isLiked: true, likeCount: 8 });
    const { actor } = await renderVideos();
    // Every render of a row formats its like count.
    const formatInteger = jest.spyOn(money, 'formatInteger');

    await actor.press(getLikeButton());
    await advanceTimers();

    expect(new Set(formatInteger.mock.calls.flat())).toEqual(new Set([8]));
  });

  it('is refused while offline', async () => {
    const { actor } = await renderVideos();
    act(() => onlineManager.setOnline(false));

    await actor.press(getLikeButton());

    expectLike(false, 7);
    expect(api.history.put).toEqual([]);
  });

  it('sends a guest to Sign In', async () => {
    const { actor } = await renderVideos({});

    await actor.press(getLikeButton());

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(api.history.put).toEqual([]);
  });
});
