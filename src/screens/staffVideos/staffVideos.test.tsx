import { screen, within } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { pressByRole } from '../../../test/actions';
import { buildFieldError } from '../../../test/builders/errors';
import { buildProductSummary } from '../../../test/builders/products';
import { buildStaff } from '../../../test/builders/users';
import { buildStaffVideo } from '../../../test/builders/videos';
import { api, getRequestBodies, renderScreen } from '../../../test/renderScreen';
import { buildPage, stubPage } from '../../../test/stubs';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const user = buildStaff();

describe('the list', () => {
  it.each([
    [{ status: 'failed' }, 'Processing failed'],
    [{ published: false }, 'Hidden'],
  ])('marks a video with %o', async (overrides, expectedState) => {
    stubPage('/staff/videos', [buildStaffVideo(overrides)]);
    await renderScreen('StaffVideos', { user });

    expect(screen.getByText(expectedState)).toBeOnTheScreen();
  });

  it('follows a video from Processing to Published', async () => {
    api.onGet('/staff/videos').replyOnce(200, buildPage([buildStaffVideo({ status: 'processing' })]));
    stubPage('/staff/videos', [buildStaffVideo()]);
    await renderScreen('StaffVideos', { user });
    expect(screen.getByText('Processing')).toBeOnTheScreen();

    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });
});

describe('a new video', () => {
  async function chooseVideo(assetOverrides = {}, services = {}) {
    const asset = { uri: 'file:///clip.mov', fileName: 'clip.mov', fileSize: 1000, duration: 5000, ...assetOverrides };
    launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
    const rendered = await renderScreen('StaffNewVideo', { user, services, parentScreen: 'StaffVideos' });
    await pressByRole(rendered.actor, /^Choose a video/);
    return rendered;
  }

  function stubUnfinishedUpload() {
    api.onPost('/media').reply(({ onUploadProgress }) => {
      onUploadProgress({ progress: 0.4 });
      return new Promise(() => undefined);
    });
  }

  it('is published with its upload, tags and links', async () => {
    api.onPost('/media').reply(201, { id: 'media-1' });
    api.onPost('/staff/videos').reply(201, buildStaffVideo());
    stubPage('/products', [buildProductSummary()]);
    stubPage('/spots', [{ id: 'spot-1', name: 'Moda rail', type: 'rail', province: 'İstanbul' }]);
    const { actor } = await chooseVideo();

    await actor.paste(screen.getByLabelText('Title'), 'Moda manual');
    await actor.paste(screen.getByLabelText('Tags'), '#manual, sokak#moda ');
    await pressByRole(actor, 'Add a spot');
    await pressByRole(actor, /Moda rail/);
    await pressByRole(actor, 'Add a product');
    await actor.press(screen.getByRole('radio', { name: /İznik Lale Tahta/ }));
    await pressByRole(actor, 'Publish');

    expect(getRequestBodies('post', '/staff/videos')).toEqual([
      {
        title: 'Moda manual',
        tags: ['manual', 'sokak', 'moda'],
        published: true,
        mediaId: 'media-1',
        spotId: 'spot-1',
        productIds: ['product-1'],
      },
    ]);
  });

  it('shows the progress of the upload', async () => {
    stubUnfinishedUpload();
    await chooseVideo();

    expect(screen.getByRole('progressbar', { name: 'Uploading 40%' })).toBeOnTheScreen();
  });

  it('keeps the screen awake during the upload', async () => {
    stubUnfinishedUpload();
    useKeepAwake.mockClear();

    await chooseVideo();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('aborts the request on Cancel', async () => {
    stubUnfinishedUpload();
    const { actor } = await chooseVideo();

    await pressByRole(actor, 'Cancel');

    expect(api.history.post.find((request) => request.url === '/media').signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: /^Choose a video/ })).toBeOnTheScreen();
  });

  it('is not submitted during the upload', async () => {
    stubUnfinishedUpload();
    const { actor } = await chooseVideo();
    await actor.paste(screen.getByLabelText('Title'), 'Moda manual');

    await pressByRole(actor, 'Publish');

    expect(screen.getByText('Wait for the upload to finish.')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/staff/videos')).toEqual([]);
  });

  it.each([
    [{ fileSize: 200 * 1024 * 1024 + 1 }, /larger than 200 MB/],
    [{ duration: 600_001 }, /longer than 10 minutes/],
  ])('with %o is refused without an upload', async (assetOverrides, expectedReason) => {
    const { services } = await chooseVideo(assetOverrides);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(services.appendFile).not.toHaveBeenCalled();
  });

  it("shows the server's reason for a file that is not a video", async () => {
    api.onPost('/media').reply(415, { code: 'video_unreadable', message: '' });
    await chooseVideo();

    expect(screen.getByText("This file isn't a playable MP4 or MOV video.")).toBeOnTheScreen();
  });

  it('is uploaded again after a network failure', async () => {
    api.onPost('/media').networkErrorOnce();
    api.onPost('/media').reply(201, { id: 'media-1' });
    const { actor } = await chooseVideo();

    await pressByRole(actor, 'Try again');

    expect(screen.getByText('Uploaded')).toBeOnTheScreen();
  });

  it('links to the settings when library access is denied', async () => {
    const { actor, services } = await chooseVideo({}, { requestLibraryPermission: async () => false });

    await pressByRole(actor, 'Open settings');

    expect(services.openSettings).toHaveBeenCalled();
  });

  it('asks before discarding the upload', async () => {
    stubUnfinishedUpload();
    const { actor } = await chooseVideo();

    await pressByRole(actor, 'Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  function renderEditor(overrides = {}) {
    stubPage('/staff/videos', []);
    api.onGet('/staff/videos/video-1').reply(200, buildStaffVideo(overrides));
    return renderScreen('StaffEditVideo', { user, params: { videoId: 'video-1' }, parentScreen: 'StaffVideos' });
  }

  it('removes the spot and keeps the other fields', async () => {
    api.onPatch('/staff/videos/video-1').reply(200, buildStaffVideo());
    const { actor } = await renderEditor({
      spot: { id: 'spot-1', name: 'Moda rail' },
      products: [{ id: 'product-1', title: 'Kilim' }],
    });

    await pressByRole(actor, 'Remove Moda rail');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', '/staff/videos/video-1')).toEqual([
      { title: 'Galata ollie', tags: ['ollie', 'stairs'], published: true, spotId: null, productIds: ['product-1'] },
    ]);
  });

  it("shows the server's reason beside the tags", async () => {
    const fields = [{ path: 'tags', reason: 'too_many_tags' }];
    api.onPatch('/staff/videos/video-1').reply(400, { code: 'validation_failed', message: '', details: { fields } });
    const { actor } = await renderEditor();

    await pressByRole(actor, 'Save');

    expect(screen.getByRole('alert', { name: 'Use 8 tags at most.' })).toBeOnTheScreen();
  });

  it('can be saved again after the server refuses its deleted spot', async () => {
    api.onPatch('/staff/videos/video-1').reply(400, buildFieldError('spotId', 'linked_spot_not_found'));
    const { actor } = await renderEditor({ spot: { id: 'spot-1', name: 'Moda rail' } });
    await pressByRole(actor, 'Save');

    await pressByRole(actor, 'Remove Moda rail');
    await pressByRole(actor, 'Save');

    expect(getRequestBodies('patch', '/staff/videos/video-1').at(-1).spotId).toBeNull();
  });

  it('deletes only after confirmation', async () => {
    api.onDelete('/staff/videos/video-1').reply(204);
    const { actor } = await renderEditor();

    await pressByRole(actor, 'Delete video');
    expect(api.history.delete).toEqual([]);
    await actor.press(within(screen.getByLabelText('Delete this video?')).getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('Video deleted')).toBeOnTheScreen();
  });

  it('restarts failed processing', async () => {
    const { actor } = await renderEditor({ status: 'failed', poster: null });
    api.onPost('/staff/videos/video-1/retry').reply(200);
    api.onGet('/staff/videos/video-1').reply(200, buildStaffVideo({ status: 'processing', poster: null }));

    await pressByRole(actor, 'Try again');

    expect(screen.getByText('Processing')).toBeOnTheScreen();
  });
});
