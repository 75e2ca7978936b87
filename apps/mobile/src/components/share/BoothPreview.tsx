import { formatFileSize, groupSections, type BoothPage, type BoothSection } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { PageImage } from './PageImage';
import { PagePreview } from './PagePreview';

type Props = { booth: BoothPage };

export function BoothPreview({ booth }: Props) {
  return (
    <PagePreview link={booth.link} emblem={<PageImage url={booth.logo_url} place="logo" />}>
      <View style={styles.words}>
        <Text variant="title">{booth.company_name}</Text>
        {booth.description ? <Text colour="mutedText">{booth.description}</Text> : null}
      </View>
      {groupSections(booth.sections).map(({ heading, items }) => (
        <View key={heading} style={styles.group}>
          <Text variant="heading">{heading}</Text>
          {items.map((item, index) => (
            <Item key={index} item={item} />
          ))}
        </View>
      ))}
      {booth.brochures.length > 0 && (
        <View style={styles.group}>
          <Text variant="heading">Brochures</Text>
          <RowGroup>
            {booth.brochures.map(({ title, size_bytes }, index) => (
              <Row
                key={index}
                icon="document-text-outline"
                label={title}
                detail={`PDF · ${formatFileSize(size_bytes)}`}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </PagePreview>
  );
}

function Item({ item }: { item: BoothSection }) {
  return (
    <Card flush>
      {item.image_url && <PageImage url={item.image_url} place="item" />}
      <View style={[styles.words, styles.itemWords]}>
        <Text variant="strong">{item.title}</Text>
        {item.text ? (
          <Text variant="detail" colour="mutedText">
            {item.text}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: spacing.xs },
  group: { gap: spacing.sm, marginTop: spacing.sm },
  itemWords: { padding: spacing.md },
});
