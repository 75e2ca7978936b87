import { TAG_CATEGORIES, canManage, canWrite } from '@cardhaul/domain';
import { TagDot } from '../components/pickers/TagDot';
import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { SetupList } from '../components/setup/SetupList';
import { useContactCount } from '../hooks/contacts/useContactCount';
import { useMembership } from '../hooks/useMembership';
import { useRecords } from '../hooks/useRecords';
import { plural } from '../lib/plural';
import { CATEGORY_NAMES, sortTags } from '../lib/tags';
import type { ScreenProps } from '../navigation/routes';

export function TagsScreen({ navigation }: ScreenProps<'Tags'>) {
  const { role } = useMembership();
  const tags = sortTags(useRecords('tags'));
  const contactCount = useContactCount();
  const edit = (tagId?: string) => navigation.navigate('EditTag', { tagId });
  return (
    <SetupList
      title="Tags"
      noun="tag"
      icon="pricetags-outline"
      purpose="Sort contacts by industry, territory or priority, then filter the directory by tag."
      isEmpty={tags.length === 0}
      mayAdd={canWrite(role)}
      onAdd={edit}
    >
      {TAG_CATEGORIES.map((category) => (
        <RowGroup key={category} title={CATEGORY_NAMES[category]}>
          {tags
            .filter((tag) => tag.category === category)
            .map((tag) => (
              <Row
                key={tag.id}
                label={tag.name}
                leading={<TagDot colour={tag.colour} />}
                detail={plural(contactCount(tag.id), 'contact')}
                onPress={canManage(role) ? () => edit(tag.id) : undefined}
              />
            ))}
        </RowGroup>
      ))}
    </SetupList>
  );
}
