import { and, sql, type SQL } from 'drizzle-orm';
import { escapeLikePattern } from '../../db/textSearch.ts';
import type { Category } from './categories.ts';
import { productListings } from './tables.ts';

/** A term matches the start of a word, so each word is listed in its longest form: "teker" finds "tekerlekleri". */
export const CATEGORY_SEARCH_WORDS: Record<Category, string> = {
  deck: 'tahtalar tahtası decks',
  wheels: 'tekerler tekeri tekerlekleri tekerleği wheels',
  trucks: 'trucks truckları dingiller',
  griptape: 'zımparalar zımparası griptape tape',
  bearings: 'rulmanlar rulmanı bilyeler bearings',
  complete: 'komple hazır kaykaylar completes skateboards',
  apparel: 'giyim kıyafetler apparel clothing clothes',
  other: 'aksesuarlar diğer accessories accessory other',
};

/** The pattern is valid in both JavaScript and PostgreSQL. */
export const WORD_SEPARATOR = /[\s()/"'’”·×+&,-]+/;

const MAX_TERM_COUNT = 8;
// A number or a short word with one wrong character is a different term, not a typo.
const TYPO_TOLERANT_TERM = /^[\p{L}\p{M}]{4,}$/u;

export function splitSearchTerms(query = ''): string[] {
  // "8,25" is the Turkish notation of the size 8.25; any other comma separates words.
  return query
    .normalize('NFKC')
    .replaceAll(/(?<=\d),(?=\d)/g, '.')
    .split(WORD_SEPARATOR)
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT);
}

export const canContainTypo = (term: string) => TYPO_TOLERANT_TERM.test(term);

/** Every term must match on its own: as the start of a word or, with `allowsTypos`, by trigram similarity. */
export function matchesSearchTerms(terms: string[], { allowsTypos }: { allowsTypos: boolean }): SQL | undefined {
  return and(
    ...terms.map((term) =>
      allowsTypos && canContainTypo(term)
        ? sql`${productListings.searchText} %> normalize_search_text(${term})`
        : sql`${productListings.searchText} like normalize_search_text(${`% ${escapeLikePattern(term)}%`})`,
    ),
  );
}
