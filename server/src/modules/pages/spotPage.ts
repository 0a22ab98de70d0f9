import { and, eq } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import type { Language } from '../../lib/language.ts';
import { isSpotVisibleTo, spotSummaryColumns } from '../spots/spotSummaries.ts';
import { spots } from '../spots/tables.ts';
import { html } from './html.ts';
import { renderHeroImage } from './pageParts.ts';
import { renderOpenInAppLink, type PageContent } from './sendPage.ts';
import { getShareUrl } from './shareUrl.ts';

const TEXTS = {
  tr: {
    surfaceNotes: 'Zemin notu',
    position: 'Konum',
    types: { park: 'Park', stair: 'Merdiven', rail: 'Ray', street: 'Sokak' },
  },
  en: {
    surfaceNotes: 'Surface notes',
    position: 'Position',
    types: { park: 'Park', stair: 'Stair', rail: 'Rail', street: 'Street' },
  },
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
  const renderFact = (label: string, value: string) => html`<p><strong>${label}</strong><br />${value}</p>`;

  const body = html`
    ${renderHeroImage(spot.coverImage, spot.name)}
    <hgroup>
      <p class="overline">${subtitle}</p>
      <h1>${spot.name}</h1>
    </hgroup>
    ${renderOpenInAppLink(language, `spots/${spotId}`)}
    ${spot.description && html`<p class="description">${spot.description}</p>`}
    <div class="card">
      ${spot.surfaceNotes && renderFact(texts.surfaceNotes, spot.surfaceNotes)}
      ${renderFact(texts.position, `${spot.lat.toFixed(5)}, ${spot.lng.toFixed(5)}`)}
    </div>
  `;
  const preview = {
    url: getShareUrl(config, 'spots', spotId),
    description: spot.description ? `${subtitle} · ${spot.description}` : subtitle,
    imageUrl: spot.coverImage ? config.publicUrl + spot.coverImage.url : undefined,
  };
  return { language, title: spot.name, body, preview };
}
