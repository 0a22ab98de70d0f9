import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { VideoView } from 'expo-video';
import { Linking } from 'react-native';
import { pressByRole } from '../../../test/actions';
import { buildProductSummary } from '../../../test/builders/products';
import { buildVideo } from '../../../test/builders/videos';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { advanceTimers, api, renderScreen } from '../../../test/renderScreen';
import { stubPage } from '../../../test/stubs';
import { App } from '../../App';

const spot = { id: 'spot-1', name: 'Galata stairs', type: 'stair', province: 'İstanbul', lat: 41.02, lng: 28.97 };

const getVideoView = () => screen.UNSAFE_getByType(VideoView);
const getPlayer = () => getVideoView().props.player;
const emitStatus = (status) => act(() => getPlayer().emitStatus(status));

function renderPlayer(overrides = {}) {
  api.onGet('/videos/video-1').reply(200, buildVideo(overrides));
  return renderScreen('VideoPlayer', { params: { videoId: 'video-1' }, parentScreen: 'Videos' });
}

function startPlayback() {
  emitStatus('readyToPlay');
  fireEvent(getVideoView(), 'firstFrameRender');
}

it('shows the poster until the first frame', async () => {
  await renderPlayer();
  expect(screen.getByLabelText('Galata ollie')).toBeOnTheScreen();

  startPlayback();

  expect(screen.queryByLabelText('Galata ollie')).toBeNull();
});

it('plays the video when it is ready', async () => {
  await renderPlayer();

  startPlayback();

  expect(getPlayer()).toMatchObject({ uri: 'https://api.example.com/media/videos/media-1', playing: true });
});

it('shows a spinner while playback stalls', async () => {
  await renderPlayer();
  startPlayback();
  expect(screen.queryByLabelText('Loading the video')).toBeNull();

  emitStatus('loading');

  expect(screen.getByLabelText('Loading the video')).toBeOnTheScreen();
});

it('stays paused after scrubbing a paused video', async () => {
  await renderPlayer();
  startPlayback();
  getPlayer().pause();

  emitStatus('loading');
  emitStatus('readyToPlay');

  expect(getPlayer().playing).toBe(false);
});

it('plays after a failure and a retry', async () => {
  const { actor } = await renderPlayer();
  emitStatus('error');
  expect(screen.getByText("This video couldn't be played")).toBeOnTheScreen();

  await actor.press(screen.getByRole('button', { name: 'Try again' }));
  startPlayback();

  expect(getPlayer().playing).toBe(true);
});

it('retries a failed playback when the connection returns', async () => {
  await renderPlayer();
  act(() => onlineManager.setOnline(false));
  emitStatus('error');

  act(() => onlineManager.setOnline(true));
  await advanceTimers();

  expect(screen.getByLabelText('Loading the video')).toBeOnTheScreen();
});

it('resumes at the position where playback failed', async () => {
  const { actor } = await renderPlayer();
  startPlayback();
  getPlayer().seekBy(17);
  emitStatus('error');

  await pressByRole(actor, 'Try again');
  startPlayback();

  expect(getPlayer().currentTime).toBe(17);
});

it('pauses when another screen opens', async () => {
  const { actor } = await renderPlayer({ spot });
  startPlayback();
  const player = getPlayer();

  await pressByRole(actor, /Galata stairs/);

  expect(player.playing).toBe(false);
});

it.each([
  [1280, 720, 'landscape'],
  [720, 1280, 'portrait'],
])('opens a %i × %i clip in %s full screen', async (width, height, orientation) => {
  await renderPlayer({ width, height });

  expect(getVideoView().props.fullscreenOptions).toEqual({ enable: true, orientation });
});

it('opens directions to the spot', async () => {
  const { actor, services } = await renderPlayer({ spot });

  await actor.press(screen.getByRole('button', { name: /directions/i }));

  expect(services.openDirections).toHaveBeenCalledWith({ lat: 41.02, lng: 28.97 });
});

it('lists the gear', async () => {
  await renderPlayer({ products: [buildProductSummary()] });

  expect(screen.getByRole('button', { name: /İznik Lale Tahta/ })).toBeOnTheScreen();
});

it('omits the spot section of a video without a spot', async () => {
  await renderPlayer();

  expect(screen.queryByRole('heading', { name: 'Filmed at' })).toBeNull();
});

it('switches to a video from More videos', async () => {
  const nextVideo = buildVideo({ id: 'video-2', title: 'Bosphorus 50-50', videoUrl: '/media/videos/media-2' });
  stubPage('/videos', [buildVideo(), nextVideo]);
  api.onGet('/videos/video-2').reply(200, nextVideo);
  const { actor } = await renderPlayer();

  await pressByRole(actor, /^Play Bosphorus 50-50/);

  expect(getPlayer().uri).toBe('https://api.example.com/media/videos/media-2');
});

it('shows the not-found state for a listed video that has been unpublished', async () => {
  stubPage('/videos', [buildVideo()]);
  api.onGet('/videos/video-1').reply(404, { code: 'not_found', message: '' });
  const { actor } = await renderScreen('Videos');

  await actor.press(screen.getByRole('button', { name: /^Play Galata ollie/ }));

  expect(await screen.findByRole('heading', { name: 'This is no longer here' })).toBeOnTheScreen();
});

it('opens from a rampa:// link at a cold start', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('rampa://videos/video-1');
  api.onGet('/videos/video-1').reply(200, buildVideo());

  render(<App services={createFakeServices(null)} />);
  await advanceTimers();

  expect(await screen.findByRole('heading', { name: 'Galata ollie' })).toBeOnTheScreen();
});
