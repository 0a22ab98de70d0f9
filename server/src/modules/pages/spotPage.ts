import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Language } from '../../lib/language.ts';
import { isSpotVisibleTo, spotSummaryColumns } from '../spots/spotSummaries.ts';
import { spots } from '../spots/tables.ts';
import { html } from './html.ts';
import { renderHeroImage } from './pageParts.ts';
import { renderOpenInAppLink, type PageContent } from './sendPage.ts';

const TEXTS = {
  tr: { surfaceNotes: 'Zemin notu', types: { park: 'Park', stair: 'Merdiven', rail: 'Rail', street: 'Sokak' } },
  en: { surfaceNotes: 'Surface', types: { park: 'Park', stair: 'Stair', rail: 'Rail', street: 'Street' } },
};

/** The page leaves out the submitter's name, because search engines can index it. */
export async function createSpotPage(
  { database, config }: ServerDependencies,
  spotId: string,
  language: Language,
): Promise<PageContent | null> {
  const [spot] = await database
    .select({ ...spotSummaryColumns, description: spots.description, surfaceNotes: spots.surfaceNotes })
    .from(spots)
    .where(and(eq(spots.id, spotId), isSpotVisibleTo()));
  if (!spot) return null;

  const texts = TEXTS[language];
  const subtitle = `${texts.types[spot.type]} · ${spot.province}`;
  const surfaceCard = html`
    <div class="card">
      <p><strong>${texts.surfaceNotes}</strong><br />${spot.surfaceNotes}</p>
    </div>
  `;

  const body = html`
    ${renderHeroImage(spot.coverImage, spot.name)}
    <hgroup>
      <p class="overline">${subtitle}</p>
      <h1>${spot.name}</h1>
    </hgroup>
    ${renderOpenInAppLink(language, `spots/${spotId}`)}
    ${spot.description && html`<p class="description">${spot.description}</p>`} ${spot.surfaceNotes && surfaceCard}
  `;
  const preview = {
    url: `${config.publicUrl}/share/spots/${spotId}`,
    description: spot.description ? `${subtitle} · ${spot.description}` : subtitle,
    imageUrl: spot.coverImage ? config.publicUrl + spot.coverImage.url : undefined,
  };
  return { language, title: spot.name, body, preview };
}
