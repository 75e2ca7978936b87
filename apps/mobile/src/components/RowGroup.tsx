import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

type Props = { title?: string; footnote?: string; children: ReactNode };

/** Rows on one card, with hairlines between them. */
export function RowGroup({ title, footnote, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="detail" colour="mutedText" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
