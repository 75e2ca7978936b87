import { formatPhone, shortWebsite, type DigitalCard } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useStyles } from '../../hooks/useTheme';
import { radius, spacing, type Theme } from '../../theme';
import { Avatar } from '../Avatar';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { PagePreview } from './PagePreview';

type Props = { card: DigitalCard };

export function CardPreview({ card }: Props) {
  const styles = useStyles(stylesFor);
  const photo = useMediaSource(card.photo_url, { thumbnail: true });
  const portrait = (
    <View style={styles.ring}>
      <Avatar name={card.name} source={photo} size={84} />
    </View>
  );
  return (
    <PagePreview link={card.link} emblem={portrait}>
      <View>
        <Text variant="title">{card.name}</Text>
        {card.title && <Text>{card.title}</Text>}
        {card.company && (
          <Text variant="strong" colour="accent">
            {card.company}
          </Text>
        )}
      </View>
      <RowGroup>
        {card.phone && <Row icon="call-outline" label={formatPhone(card.phone)} detail="Phone" />}
        {card.email && <Row icon="mail-outline" label={card.email} detail="Email" />}
        {card.website && (
          <Row icon="globe-outline" label={shortWebsite(card.website)} detail="Website" />
        )}
      </RowGroup>
    </PagePreview>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    ring: {
      marginLeft: -spacing.xs,
      padding: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colours.background,
    },
  });
