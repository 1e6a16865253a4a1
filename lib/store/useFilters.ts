import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { filtersChanged, type Filters } from './filtersSlice';
import { useAppSelector } from './useAppSelector';

export function useFilters(): Filters {
  return useAppSelector((state) => state.filters);
}

export function useUpdateFilters(): (changes: Partial<Filters>) => void {
  const dispatch = useDispatch();
  return useCallback(
    (changes) => {
      dispatch(filtersChanged(changes));
    },
    [dispatch],
  );
}
