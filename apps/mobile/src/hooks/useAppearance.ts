import { AppearanceContext } from '../state/AppearanceState';
import { useProvided } from './useProvided';

export const useAppearance = () => useProvided(AppearanceContext);
