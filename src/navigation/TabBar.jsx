import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, CountBadge, Icon, Touchable } from '../components';
import { accents, colors, fonts, spacing } from '../theme';

const useNoBadgeCount = () => 0;

export function TabBar({ tabs, state, navigation, insets }) {
  function selectTab(index) {
    const { key, name, params } = state.routes[index];
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) {
      navigation.navigate(name, params);
    }
  }

  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => selectTab(index)}
        />
      ))}
    </View>
  );
}

function TabButton({ tab, isSelected, onPress }) {
  const { t } = useTranslation();
  const { name, icon, useBadgeCount = useNoBadgeCount } = tab;
  const count = useBadgeCount();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? accents.participant.color : colors.secondary;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count ? t('common.withCount', { label, count }) : label}
      style={styles.button}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={22}
        color={color}
      />
      <AppText
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {label}
      </AppText>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    flexBasis: 48,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  label: {
    maxWidth: 80,
    fontFamily: fonts.semiBold,
    fontSize: 10,
    lineHeight: 13,
  },
  selectedLabel: { fontFamily: fonts.extraBold },
  badge: { position: 'absolute', top: 3, left: '54%' },
});
