import { ServicesContext } from '../state/ServicesState';
import { useProvided } from './useProvided';

export const useServices = () => useProvided(ServicesContext);
