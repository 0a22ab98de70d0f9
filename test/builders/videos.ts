export function buildVideo(overrides = {}) {
  return {
    id: 'video-1',
    title: 'Galata ollie',
    tags: ['ollie', 'stairs'],
    poster: { id: 'poster-1', url: '/media/images/poster-1', placeholder: '' },
    videoUrl: '/media/videos/media-1',
    shareUrl: 'https://rampa.example.com/share/videos/video-1',
    durationMs: 42_000,
    width: 1280,
    height: 720,
    isLiked: false,
    likeCount: 7,
    createdAt: '2027-01-01T09:00:00.000Z',
    spot: null,
    products: [],
    ...overrides,
  };
}

export function buildStaffVideo(overrides = {}) {
  return buildVideo({ status: 'ready', published: true, ...overrides });
}
