import type { ContactFields } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { contactFormSchema, toFormValues, type ContactFormValues } from '../../lib/contactForm';
import { isEqual } from '../../lib/isEqual';
import { useRecords } from '../useRecords';
import { useServices } from '../useServices';

export type ContactControl = Control<ContactFormValues, unknown, ContactFields>;

function editsTo(
  before: Record<string, unknown>,
  current: ContactFormValues,
): Partial<ContactFormValues> {
  const edited = Object.entries(current).filter(([name, value]) => !isEqual(value, before[name]));
  return Object.fromEntries(edited);
}

/**
 * The form that Review and Edit share. When `opened` changes, as when a reading arrives late, it
 * fills only the fields that nobody has edited.
 */
export function useContactForm(opened: ContactFields) {
  const { region } = useServices();
  const customFields = useRecords('fields');
  const setting = useMemo(() => ({ opened, region, customFields }), [opened, region, customFields]);
  const openedValues = useMemo(() => toFormValues(opened), [opened]);
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    defaultValues: openedValues,
    resolver: zodResolver(contactFormSchema(setting)),
  });

  const filledFrom = useRef(openedValues);
  useEffect(() => {
    if (filledFrom.current === openedValues) return;
    const edits = editsTo(filledFrom.current, getValues());
    filledFrom.current = openedValues;
    // Twice, so that the edits still count as changes and the new values do not.
    reset(openedValues);
    reset({ ...openedValues, ...edits }, { keepDefaultValues: true });
  }, [openedValues, getValues, reset]);

  return { control, handleSubmit, setting, isDirty: formState.isDirty };
}

export type ContactForm = ReturnType<typeof useContactForm>;
