import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsInTabs } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useTheme';
import { sizes, spacing, textGrowth, type Theme } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Drawn as its icon, or as its label when it has none. */
export type HeaderAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
};

export type HeaderProps = {
  title: string;
  /** Takes the place of the back chevron, which every screen but a tab has. */
  leading?: HeaderAction;
  /** Two at most. */
  actions?: HeaderAction[];
};

export function Header({ title, leading, actions = [] }: HeaderProps) {
  const styles = useStyles(stylesFor);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isInTabs = useIsInTabs();
  const back: HeaderAction = {
    label: 'Back',
    icon: 'chevron-back',
    onPress: () => navigation.goBack(),
  };
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        <View style={[styles.side, { minWidth: Math.max(actions.length, 1) * sizes.target }]}>
          {(leading || !isInTabs) && <Action {...(leading ?? back)} />}
        </View>
        <Text
          role="heading"
          variant="heading"
          colour="onBrand"
          centred
          numberOfLines={1}
          maxFontSizeMultiplier={textGrowth.bar}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>
          {actions.map((action) => (
            <Action key={action.label} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

function Action({ icon, label, ...press }: HeaderAction) {
  const styles = useStyles(stylesFor);
  if (icon) return <IconButton icon={icon} label={label} colour="onBrand" size={24} {...press} />;
  return (
    <Touchable style={styles.wordAction} {...press}>
      <Text variant="label" colour="onBrand" maxFontSizeMultiplier={textGrowth.bar}>
        {label}
      </Text>
    </Touchable>
  );
}

const stylesFor = ({ colours, scheme }: Theme) =>
  StyleSheet.create({
    header: {
      backgroundColor: colours.brand,
      borderBottomColor: colours.border,
      borderBottomWidth: scheme === 'dark' ? StyleSheet.hairlineWidth : 0,
    },
    bar: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
    },
    side: { minWidth: sizes.target, flexDirection: 'row' },
    title: { flex: 1 },
    wordAction: {
      minHeight: sizes.target,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
    },
  });
