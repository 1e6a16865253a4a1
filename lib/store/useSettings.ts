import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { settingsChanged, type Settings } from './settingsSlice';
import { useAppSelector } from './useAppSelector';

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useDispatch();
  return useCallback(
    (changes) => {
      dispatch(settingsChanged(changes));
    },
    [dispatch],
  );
}
