import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export function BackButton({ color = colors.text, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      color={color}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

/** The header of a pushed screen. `children` replaces the centred `title`. */
export function Header({ title, action, onBack, children }) {
  return (
    <Row gap="xs" style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.content}>
        {children ?? (
          <AppText role="heading" variant="header" numberOfLines={2} isCentered>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** The large header of a tab. `children` are its outlined icon buttons. */
export function TabHeader({ title, children }) {
  return (
    <Row style={styles.tabHeader}>
      <AppText role="heading" variant="title" style={styles.content}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabHeader: { minHeight: 56, paddingHorizontal: spacing.gutter },
  content: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
