import { createContext } from 'react';
import type { Services } from '../device/services';

export const ServicesContext = createContext<Services | null>(null);
