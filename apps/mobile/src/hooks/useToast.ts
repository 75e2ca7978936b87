import { ToastContext } from '../state/ToastState';
import { useProvided } from './useProvided';

/** Confirms in passing what just happened, with Undo if it can be taken back. */
export const useToast = () => useProvided(ToastContext);
