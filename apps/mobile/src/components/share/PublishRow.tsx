import { SwitchRow } from '../SwitchRow';

type Props = { value: boolean; onChange: (published: boolean) => void; pending?: boolean };

/** While a change is `pending`, the switch stays where the thumb left it. */
export function PublishRow({ value, onChange, pending = false }: Props) {
  return (
    <SwitchRow
      icon="globe-outline"
      label="Published"
      detail={value ? 'Anyone with the link can see it' : 'The link shows nothing'}
      value={pending ? !value : value}
      disabled={pending}
      onChange={onChange}
    />
  );
}
