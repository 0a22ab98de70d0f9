import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { subDays } from 'date-fns/subDays';
import { eq, inArray } from 'drizzle-orm';
import { getFirstRow } from '../../src/db/database.ts';
import { products } from '../../src/modules/catalog/tables.ts';
import { attachMedia } from '../../src/modules/media/attachMedia.ts';
import { media } from '../../src/modules/media/tables.ts';
import { spots } from '../../src/modules/spots/tables.ts';
import { setVideoLike } from '../../src/modules/videos/setVideoLike.ts';
import { videos } from '../../src/modules/videos/tables.ts';
import { PLAYABLE_FILE_NAME } from '../../src/modules/videos/videoFiles.ts';
import { replaceVideoLinks } from '../../src/modules/videos/videoLinks.ts';
import { getAssetPath, storeAssetImage, type SeedContext } from './seedContext.ts';

// The asset files are already H.264 with `moov` first, so seeding does not need ffmpeg.
const ASSET_METADATA = { durationMs: 5250, width: 960, height: 540 };

const DEMO_VIDEOS = [
  {
    fileStem: 'galata-stair-ollie',
    title: 'Galata’da 9 basamak',
    tags: ['ollie', 'merdiven'],
    ageDays: 2,
    likeCount: 4,
    spotName: 'Galata 9 Basamak',
    productTitles: ['Son Vapur Tahta', '149 Truck Gümüş (çift)', 'Sokak Teker 54 mm'],
  },
  {
    fileStem: 'bosphorus-rail-grind',
    title: 'Boğaz’da 50-50',
    tags: ['grind', 'rail'],
    ageDays: 5,
    likeCount: 3,
    spotName: 'Boğaz Yuvarlak Ray',
    productTitles: ['Nazar Tahta', '144 Truck Altın (çift)'],
  },
  {
    fileStem: 'cappadocia-quarter-pipe-air',
    title: 'Balonların altında air',
    tags: ['air', 'park'],
    ageDays: 9,
    likeCount: 4,
    spotName: 'Kapadokya Quarter Pipe',
    productTitles: ['Kapadokya Tahta', 'Bowl Teker 60 mm', 'Sokak Kaskı'],
  },
  {
    fileStem: 'uskudar-kickflip',
    title: 'Üsküdar’da gün batımı kickflip’i',
    tags: ['kickflip', 'sokak'],
    ageDays: 14,
    likeCount: 2,
    spotName: 'Üsküdar Sahil Düzlüğü',
    productTitles: ['İznik Lale Tahta', 'Teknik Teker 52 mm'],
  },
  {
    fileStem: 'ankara-handrail-grind',
    title: 'Kale tırabzanında grind',
    tags: ['grind', 'rail', 'merdiven'],
    ageDays: 20,
    likeCount: 1,
    spotName: 'Ankara Kalesi Tırabzanı',
    productTitles: ['Kilim Tahta', '139 Truck Siyah (çift)'],
  },
  {
    fileStem: 'bodrum-gap-air',
    title: 'Bodrum marinada gap',
    tags: ['air', 'ollie', 'sokak'],
    ageDays: 27,
    likeCount: 2,
    spotName: 'Bodrum Marina Gap',
    productTitles: ['Ebru Tahta', 'Sokak Teker 54 mm'],
  },
];

async function seedVideo({ dependencies, staff, customers }: SeedContext, demoVideo: (typeof DEMO_VIDEOS)[number]) {
  const { database, mediaStorage, clock } = dependencies;
  const { fileStem, title, tags, ageDays, likeCount, spotName, productTitles } = demoVideo;
  const createdAt = subDays(clock.now(), ageDays);
  const mediaId = randomUUID();
  await mediaStorage.writeFile(mediaId, PLAYABLE_FILE_NAME, await readFile(getAssetPath(`videos/${fileStem}.mp4`)));
  const poster = await storeAssetImage(dependencies, `videos/${fileStem}-poster.webp`, staff);
  const [spot] = await database.select().from(spots).where(eq(spots.name, spotName));
  const gear = await database.select().from(products).where(inArray(products.title, productTitles));

  const video = await database.transaction(async (transaction) => {
    await transaction.insert(media).values({ id: mediaId, kind: 'video', uploaderId: staff.id, createdAt });
    await attachMedia(transaction, staff, 'image', [poster.id]);
    const row = getFirstRow(
      await transaction
        .insert(videos)
        .values({ ...ASSET_METADATA, title, tags, mediaId, posterId: poster.id, status: 'ready', createdAt })
        .returning(),
    );
    await replaceVideoLinks(transaction, row.id, { spotId: spot?.id, productIds: gear.map((product) => product.id) });
    return row;
  });
  for (const customer of customers.slice(0, likeCount)) await setVideoLike(dependencies, customer.id, video.id, true);
}

export async function seedVideos(context: SeedContext): Promise<void> {
  await Promise.all(DEMO_VIDEOS.map((demoVideo) => seedVideo(context, demoVideo)));
}
