import type { ServerDependencies } from '../../dependencies.ts';
import type { Language } from '../../lib/language.ts';
import { findVideo } from '../videos/findVideo.ts';
import { html } from './html.ts';
import { renderLinkRow, renderProductRow, renderRowSection } from './pageParts.ts';
import { renderOpenInAppLink, type PageContent } from './sendPage.ts';
import { getSharePath } from './shareUrl.ts';

const TEXTS = {
  tr: {
    description: 'Rampa’da izle.',
    filmedAt: 'Çekildiği spot',
    gear: 'Bu klipteki ekipman',
    formatLikeCount: (count: number) => `${count.toLocaleString('tr')} beğeni`,
  },
  en: {
    description: 'Watch it on Rampa.',
    filmedAt: 'Filmed at',
    gear: 'Gear in this clip',
    formatLikeCount: (count: number) => `${count.toLocaleString('en')} ${count === 1 ? 'like' : 'likes'}`,
  },
};

export async function createVideoPage(
  dependencies: ServerDependencies,
  videoId: string,
  language: Language,
): Promise<PageContent | null> {
  const video = await findVideo(dependencies, null, videoId);
  if (!video) return null;

  const { publicUrl } = dependencies.config;
  const { title, spot, poster } = video;
  const texts = TEXTS[language];
  const hashtags = video.tags.map((tag) => `#${tag}`).join(' ');
  const spotRow =
    spot &&
    renderLinkRow({
      path: getSharePath('spots', spot.id),
      image: spot.coverImage,
      title: spot.name,
      subtitle: spot.province,
    });

  const body = html`
    <video
      class="hero"
      src="${video.videoUrl}"
      poster="${poster?.url}"
      width="${video.width}"
      height="${video.height}"
      aria-label="${title}"
      preload="metadata"
      controls
      playsinline
    ></video>
    <hgroup>
      <h1>${title}</h1>
      <p>${hashtags && `${hashtags} · `}${texts.formatLikeCount(video.likeCount)}</p>
    </hgroup>
    ${renderOpenInAppLink(language, `videos/${videoId}`)} ${renderRowSection(texts.filmedAt, spotRow ? [spotRow] : [])}
    ${renderRowSection(texts.gear, video.products.map(renderProductRow))}
  `;
  const preview = {
    url: video.shareUrl,
    description: `${texts.description} ${hashtags}`.trim(),
    imageUrl: poster ? publicUrl + poster.url : undefined,
    videoUrl: publicUrl + video.videoUrl,
  };
  return { language, title, body, preview };
}
