import { joinTeamSchema, profileSchema, teamFieldsSchema } from '@cardhaul/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useApi } from '../useApi';
import { useSession } from '../useSession';
import { useSubmit } from '../useSubmit';

const choiceSchema = z.discriminatedUnion('way', [
  profileSchema.extend({
    way: z.literal('create'),
    ...teamFieldsSchema.shape,
    invite_code: z.string(),
  }),
  profileSchema.extend({ way: z.literal('join'), name: z.string(), ...joinTeamSchema.shape }),
]);

/** Names the user, then creates a team or joins one. */
export function useTeamChoiceForm(inviteCode: string | null) {
  const api = useApi();
  const { account, createTeam, joinTeam } = useSession();
  const form = useForm<z.output<typeof choiceSchema>>({
    resolver: zodResolver(choiceSchema),
    defaultValues: {
      way: inviteCode ? 'join' : 'create',
      display_name: account?.user.display_name ?? '',
      name: '',
      invite_code: inviteCode ?? '',
    },
  });
  const way = useWatch({ control: form.control, name: 'way' });

  const submit = useSubmit(form, way === 'create' ? 'name' : 'invite_code', async (choice) => {
    await api.patch('/me', { display_name: choice.display_name });
    await (choice.way === 'create' ? createTeam(choice.name) : joinTeam(choice.invite_code));
  });

  const chooseWay = (next: typeof way) => form.setValue('way', next);
  return { control: form.control, way, chooseWay, submit };
}
