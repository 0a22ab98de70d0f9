export const buildPhoto = (id = 'photo-1') => ({ id, url: `/media/images/${id}`, placeholder: '' });

export function buildSpot(overrides = {}) {
  return {
    id: 'spot-1',
    name: 'Falez Bowl',
    type: 'park',
    province: 'Antalya',
    lat: 36.877,
    lng: 30.66,
    roughness: 'smooth',
    description: 'A deep bowl by the sea.',
    surfaceNotes: 'Polished concrete',
    photos: [buildPhoto()],
    photoIds: ['photo-1'],
    coverImage: buildPhoto(),
    submitter: { id: 'user-2', displayName: 'Çağla Aksoy' },
    status: 'approved',
    rejectReason: null,
    revision: 1,
    shareUrl: 'https://api.example.com/share/spots/spot-1',
    createdAt: '2026-09-12T09:00:00.000Z',
    duplicates: [],
    ...overrides,
  };
}

export const toPinTuple = ({ id, type, lat, lng, name, province, revision }) => [
  id,
  type,
  lat,
  lng,
  name,
  province,
  revision,
];
