import { findIndexedMatches } from '@cardhaul/domain';
import { useWatch } from 'react-hook-form';
import { toContactFields, toFormValues } from '../../lib/contactForm';
import type { ContactForm } from './useContactForm';
import { useMatchIndex } from './useMatchIndex';

/** The saved contacts that match what a form holds right now, strongest first. */
export function useFormMatches({ control, setting }: ContactForm) {
  const directory = useMatchIndex();
  const [first_name, last_name, company, emails, phones] = useWatch({
    control,
    name: ['first_name', 'last_name', 'company', 'emails', 'phones'],
  });
  const typed = { ...toFormValues(setting.opened), first_name, last_name, company, emails, phones };
  return findIndexedMatches(toContactFields(typed, setting), directory);
}
