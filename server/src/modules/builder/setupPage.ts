import type { ServerDependencies } from '../../dependencies.ts';
import type { Language } from '../../lib/language.ts';
import { formatKurus } from '../../lib/money.ts';
import { html } from '../pages/html.ts';
import { renderHeroImage, renderLinkRow } from '../pages/pageParts.ts';
import { renderOpenInAppLink, type PageContent } from '../pages/sendPage.ts';
import { evaluateSetup, formatSetupQuery } from './evaluateSetup.ts';
import type { HardwareKind, Part, SetupQuery, Slot } from './schemas.ts';

const TEXTS = {
  tr: {
    title: 'Bir kaykay kurulumu',
    introduction: 'Bu kaykay için seçilen parçalar, bugünkü fiyatlarıyla.',
    total: 'Parçaların toplamı',
    soldOut: 'Tükendi',
    unavailable: 'Bu kurulumun bazı parçaları artık satılmıyor. Yerlerine uygulamada yenisini seçebilirsin.',
    mismatch: 'Bazı parçalar birbirine uymuyor. Nedenini uygulamada görebilirsin.',
  },
  en: {
    title: 'A skateboard set-up',
    introduction: "The parts chosen for this board, at today's prices.",
    total: 'Total for the parts',
    soldOut: 'Sold out',
    unavailable: 'Some parts of this set-up are no longer sold. You can replace them in the app.',
    mismatch: 'Some parts do not fit together. The app shows why.',
  },
};

const PART_NAMES: Record<Language, Record<Slot | HardwareKind, string>> = {
  tr: {
    deck: 'Tahta',
    trucks: 'Truck',
    wheels: 'Teker',
    bearings: 'Rulman',
    grip: 'Zımpara',
    bolts: 'Vida',
    risers: 'Yükseltici',
  },
  en: {
    deck: 'Deck',
    trucks: 'Trucks',
    wheels: 'Wheels',
    bearings: 'Bearings',
    grip: 'Grip tape',
    bolts: 'Bolts',
    risers: 'Risers',
  },
};

function renderPart(part: Part, kind: Slot | HardwareKind, language: Language) {
  return renderLinkRow({
    path: `/share/products/${part.productId}`,
    image: part.image,
    title: `${part.brand} ${part.title}`,
    subtitle: `${PART_NAMES[language][kind]} · ${part.label}`,
    value: part.stock > 0 ? formatKurus(part.priceKurus) : TEXTS[language].soldOut,
  });
}

export async function createSetupPage(
  dependencies: ServerDependencies,
  query: SetupQuery,
  language: Language,
): Promise<PageContent | null> {
  const setup = await evaluateSetup(dependencies, query);
  const [firstPart] = setup.parts;
  if (!firstPart) return null;

  const texts = TEXTS[language];
  const total = formatKurus(setup.totalKurus);
  const body = html`
    <hgroup>
      <h1>${texts.title}</h1>
      <p>${texts.introduction}</p>
    </hgroup>
    ${renderHeroImage(firstPart.image, firstPart.title)}
    <div class="rows">
      ${setup.parts.map((part) => renderPart(part, part.slot, language))}
      ${setup.hardware.map((item) => item.isIncluded && item.part && renderPart(item.part, item.kind, language))}
    </div>
    ${setup.unavailableVariantIds.length > 0 && html`<p class="warning">${texts.unavailable}</p>`}
    ${setup.parts.some((part) => part.fit.level === 'mismatch') && html`<p class="warning">${texts.mismatch}</p>`}
    <hgroup>
      <p>${texts.total}</p>
      <p class="price">${total}</p>
    </hgroup>
    ${renderOpenInAppLink(language, `builder?${formatSetupQuery(query)}`)}
  `;
  const preview = {
    url: setup.shareUrl,
    description: `${setup.parts.map((part) => part.title).join(', ')} · ${total}`,
    imageUrl: firstPart.image ? dependencies.config.publicUrl + firstPart.image.url : undefined,
  };
  return { language, title: texts.title, body, preview };
}
