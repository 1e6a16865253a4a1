import { useSelector } from 'react-redux';

import type { AppState } from './appStore';

export const useAppSelector = useSelector.withTypes<AppState>();
