import { isDesignator, tokenizeText } from './apartment-number';

function normalizeText(text: string | null): string {
  return tokenizeText(text ?? '').join('');
}

function parseTerms(searchText: string): string[] {
  const terms = searchText.split(/\s+/).map(normalizeText).filter(Boolean);
  // "Apartment 12" must find an apartment that was typed as "12".
  return terms.filter((term, index) => !isDesignator(term) || index === terms.length - 1);
}

/**
 * Returns a filter that keeps the items in which every word of `searchText` is part of some field, whatever the case,
 * accents or punctuation. Each item's fields are normalized once.
 */
export function createSearchFilter<Item extends object>(
  listFields: (item: Item) => (string | null)[],
): (items: Item[], searchText: string) => Item[] {
  const normalizedTexts = new WeakMap<Item, string>();

  function getNormalizedText(item: Item): string {
    const text = normalizedTexts.get(item) ?? listFields(item).map(normalizeText).join('\n');
    normalizedTexts.set(item, text);
    return text;
  }

  return (items, searchText) => {
    const terms = parseTerms(searchText);
    return items.filter((item) => terms.every((term) => getNormalizedText(item).includes(term)));
  };
}
