import {
  LIMITS,
  SECTION_HEADINGS,
  SECTION_TYPES,
  TOO_MANY_SECTIONS,
  type BoothFields,
  type SectionType,
} from '@cardhaul/domain';
import { useFieldArray, useFormContext } from 'react-hook-form';
import type { Uploads } from '../../hooks/share/useUploads';
import { RowGroup } from '../RowGroup';
import { AddRow } from './AddRow';
import { ItemEditor } from './ItemEditor';

type Props = { uploads: Uploads };

const ITEM_NOUNS: Record<SectionType, string> = {
  product: 'product',
  service: 'service',
  portfolio: 'portfolio item',
};

/** The booth's items, grouped and ordered as its page shows them. */
export function ItemsEditor({ uploads }: Props) {
  const { control } = useFormContext<BoothFields>();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'sections' });
  const isFull = fields.length >= LIMITS.sectionsPerBooth;

  return SECTION_TYPES.map((type) => {
    const items = fields.flatMap((field, index) =>
      field.type === type ? { id: field.id, index } : [],
    );
    return (
      <RowGroup
        key={type}
        title={SECTION_HEADINGS[type]}
        footnote={isFull ? TOO_MANY_SECTIONS : undefined}
      >
        {items.map(({ id, index }, position) => {
          const [above, below] = [items[position - 1], items[position + 1]];
          return (
            <ItemEditor
              key={id}
              index={index}
              noun={ITEM_NOUNS[type]}
              uploads={uploads}
              onMoveUp={above && (() => swap(index, above.index))}
              onMoveDown={below && (() => swap(index, below.index))}
              onRemove={() => remove(index)}
            />
          );
        })}
        <AddRow
          label={`Add a ${ITEM_NOUNS[type]}`}
          disabled={isFull}
          onPress={() =>
            append(
              { type, title: '', text: '', image_url: null },
              { focusName: `sections.${fields.length}.title` },
            )
          }
        />
      </RowGroup>
    );
  });
}
