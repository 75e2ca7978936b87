import { canManage, type CustomField } from '@cardhaul/domain';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { SetupList } from '../components/setup/SetupList';
import { useMembership } from '../hooks/useMembership';
import { useRecords } from '../hooks/useRecords';
import { FIELD_TYPES, sortFields } from '../lib/customFields';
import type { ScreenProps } from '../navigation/routes';

const describeField = ({ type, choices }: CustomField) =>
  type === 'choice' ? choices?.join(' · ') : FIELD_TYPES[type].label;

export function CustomFieldsScreen({ navigation }: ScreenProps<'CustomFields'>) {
  const { role } = useMembership();
  const fields = sortFields(useRecords('fields'));
  const edit = (fieldId?: string) => navigation.navigate('EditCustomField', { fieldId });
  return (
    <SetupList
      title="Custom fields"
      noun="custom field"
      icon="options-outline"
      purpose="Record what a card doesn't say, such as a budget or a decision date, on every contact."
      isEmpty={fields.length === 0}
      mayAdd={canManage(role)}
      onAdd={edit}
    >
      <RowGroup footnote="Every contact has these fields, and each is a column in a spreadsheet export.">
        {fields.map((field) => (
          <Row
            key={field.id}
            icon={FIELD_TYPES[field.type].icon}
            label={field.label}
            detail={describeField(field)}
            onPress={canManage(role) ? () => edit(field.id) : undefined}
          />
        ))}
      </RowGroup>
    </SetupList>
  );
}
