import type { ExpandedKeys, ItemContent, ReviewItem } from './itemTypes';

const COLLAPSED_ROW_COUNT = 8;

export function createItems(groupKey: string, contents: readonly ItemContent[]): ReviewItem[] {
  return contents.map((content, index) => ({
    key: `${groupKey}/${index}`,
    content,
    cardEdges: null,
  }));
}

export function createCard(groupKey: string, contents: readonly ItemContent[]): ReviewItem[] {
  return createItems(groupKey, contents).map((item, index) => ({
    ...item,
    cardEdges: { isFirst: index === 0, isLast: index === contents.length - 1 },
  }));
}

/** Replaces the rows after `visibleCount` with a `showMore` row, unless the group is expanded. */
export function collapseRows(
  groupKey: string,
  rows: ItemContent[],
  expandedKeys: ExpandedKeys,
  visibleCount = COLLAPSED_ROW_COUNT,
): ItemContent[] {
  const hiddenCount = rows.length - visibleCount;
  if (hiddenCount <= 1 || expandedKeys.has(groupKey)) return rows;
  return [...rows.slice(0, visibleCount), { type: 'showMore', groupKey, hiddenCount }];
}
