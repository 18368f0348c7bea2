import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

export function SearchField({ value, onChangeText, placeholder, ...props }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.field}>
      <Icon name="search-outline" size={19} />
      <AppTextInput
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color={colors.secondary}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46 },
});
