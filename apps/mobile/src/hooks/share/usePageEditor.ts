import type { SharedPage } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { hasCode } from '../../lib/apiError';
import { combinePageEdits, type Clash } from '../../lib/combinePageEdits';
import { errorMessage } from '../../lib/errorMessage';
import { useAction } from '../useAction';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSavePage, type PageName } from './useSavePage';
import { useToast } from '../useToast';
import { useUploads } from './useUploads';

/** The form behind the card and booth editors: its uploads, saving, and edits that cross. */
export function usePageEditor<Typed extends { slug: string }, Fields extends Typed>(
  name: PageName,
  page: SharedPage,
  schema: z.ZodType<Fields, Typed>,
) {
  const navigation = useNavigation();
  const toast = useToast();
  const savePage = useSavePage(name);
  const uploads = useUploads();
  const [opened, setOpened] = useState(page);
  const [clashes, setClashes] = useState<Clash[]>([]);
  const form = useForm<Typed, unknown, Fields>({
    resolver: zodResolver(schema),
    defaultValues: schema.parse(opened) as DefaultValues<Typed>,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || clashes.length > 0);

  function combine(mine: Fields, latest: SharedPage): Fields {
    const theirs = schema.parse(latest);
    const { combined, clashes } = combinePageEdits(schema.parse(opened), mine, theirs);
    if (clashes.length === 0) return combined;

    setOpened(latest);
    setClashes(clashes);
    form.reset(combined, { keepDefaultValues: true });
    throw new Error(
      'It was also changed on another phone. Nothing is lost: check the notes at the top, then save again.',
    );
  }

  async function submit(mine: Fields) {
    Keyboard.dismiss();
    await uploads.finish();
    // The changes may have been discarded while their files went up.
    if (!navigation.isFocused()) return;
    try {
      await savePage(opened, (latest) => combine(mine, latest));
    } catch (error) {
      if (!hasCode(error, 'CONFLICT')) throw error;
      const slug = 'slug' as FieldPath<Typed>;
      return form.setError(slug, { message: errorMessage(error) }, { shouldFocus: true });
    }
    toast(name === 'card' ? 'Card saved' : 'Booth saved');
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  function takeTheirs(clash: Clash) {
    const values = { ...form.getValues(), [clash.field]: clash.theirValue };
    form.reset(values, { keepDefaultValues: true });
    setClashes(clashes.filter((other) => other !== clash));
  }

  const save = useAction(`Couldn't save the ${name}`, () => form.handleSubmit(submit)());
  return { form, uploads, save, clashes, takeTheirs };
}
