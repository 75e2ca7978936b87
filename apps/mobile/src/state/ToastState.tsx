import { createContext } from 'react';

export type ShowToast = (message: string, options?: { undo: () => void }) => void;

export const ToastContext = createContext<ShowToast | null>(null);
