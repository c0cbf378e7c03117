import { useGradualCount } from '../../hooks/useGradualCount';

/** The items mounted so far: at first enough to fill the screen or to scroll the target to its top, then all. */
export function useItemsShown(items, targetId) {
  const target = items.findIndex(({ id }) => id === targetId);
  const count = useGradualCount(items.length, target < 0 ? 1 : target + 3);
  return { shown: items.slice(0, count), isWhole: count === items.length };
}
