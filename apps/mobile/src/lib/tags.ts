import { TAG_COLOURS, tagNameKey, type Tag, type TagCategory } from '@cardhaul/domain';

export const CATEGORY_NAMES: Record<TagCategory, string> = {
  exhibition: 'Exhibition',
  conference: 'Conference',
  customer: 'Customer',
  industry: 'Industry',
  territory: 'Territory',
  priority: 'Priority',
  other: 'Other',
};

export const sortTags = (tags: readonly Tag[]) =>
  [...tags].sort((a, b) => a.name.localeCompare(b.name));

export const findTagNamed = (tags: readonly Tag[], name: string) =>
  tags.find((tag) => tagNameKey(tag.name) === tagNameKey(name));

/** Goes round the palette, so that tags made in a hurry can still be told apart. */
export function nextTagColour(tags: readonly Tag[]): string {
  const colours = Object.values(TAG_COLOURS);
  return colours[tags.length % colours.length] ?? TAG_COLOURS.Teal;
}
