import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { storeImage } from '../../src/modules/media/storeImage.ts';
import { spotReports, spots } from '../../src/modules/spots/tables.ts';
import { insertSpot } from '../../src/modules/spots/writeSpot.ts';
import { DEMO_SCENES, DEMO_SPOTS, DEMO_SURFACE_NOTES } from './demoSpots.ts';
import { getAssetPath, type SeedContext } from './seedContext.ts';

// Each 1200 x 900 scene yields a gallery: the whole scene and two closer views.
const SCENE_CROPS = [
  { left: 0, top: 0, width: 1200, height: 900 },
  { left: 200, top: 150, width: 1000, height: 750 },
  { left: 40, top: 110, width: 840, height: 630 },
];
const REJECT_REASON = 'Fotoğraflarda spotun tamamı görünmüyor. Girişi ve inişi de çekip yeniden gönderir misin?';
const REPORTED_SPOT_NAME = 'Batıpark';

async function storeScenePhotos({ dependencies, staff }: SeedContext, fileName: string): Promise<string[]> {
  const scene = sharp(getAssetPath(`spots/${fileName}.webp`));
  const images = await Promise.all(
    SCENE_CROPS.map((crop) => storeImage(dependencies, scene.clone().extract(crop), staff.id)),
  );
  return images.map((image) => image.id);
}

export async function seedSpots(context: SeedContext): Promise<void> {
  const { dependencies, staff, shopper, customers } = context;
  const now = dependencies.clock.now();
  const submitters = [...customers, shopper];
  const photoIdsByScene = new Map<string, string[]>();

  for (const [index, [name, type, lat, lng, scene, roughness, status = 'approved']] of DEMO_SPOTS.entries()) {
    const [fileName, description] = DEMO_SCENES[scene];
    const photoIds = photoIdsByScene.get(scene) ?? (await storeScenePhotos(context, fileName));
    photoIdsByScene.set(scene, photoIds);
    const content = {
      name,
      type,
      lat,
      lng,
      description,
      roughness,
      surfaceNotes: DEMO_SURFACE_NOTES[roughness],
      photoIds,
    };
    const submitterId = status === 'rejected' ? shopper.id : submitters[index % submitters.length]?.id;
    const createdAt = subDays(now, DEMO_SPOTS.length - index);

    await dependencies.database.transaction(async (transaction) => {
      const spotId = await insertSpot(transaction, staff, content, { submitterId, status: 'pending' }, createdAt);
      const rejectReason = status === 'rejected' ? REJECT_REASON : null;
      await transaction.update(spots).set({ status, rejectReason }).where(eq(spots.id, spotId));
      if (name !== REPORTED_SPOT_NAME) return;
      const note = 'Ledge’lere kaykay önleyici takmışlar.';
      await transaction
        .insert(spotReports)
        .values({ spotId, reporterId: shopper.id, reason: 'removed', note, createdAt: now });
    });
  }
}
