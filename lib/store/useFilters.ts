import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { filtersChanged, type Filters } from './filtersSlice';
import { useAppSelector } from './useAppSelector';

export function useFilter<Name extends keyof Filters>(name: Name): Filters[Name] {
  return useAppSelector((state) => state.filters[name]);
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
