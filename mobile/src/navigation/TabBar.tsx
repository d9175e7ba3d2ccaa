import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCaseCounts } from '../hooks/useCaseList';
import { createStyleHook, radii, space } from '../theme';
import type { TabRoutes } from './routes';

const tabs: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'StoreCases', icon: 'storefront' },
  { name: 'MyCases', icon: 'assignment-ind' },
  { name: 'Search', icon: 'search' },
  { name: 'Settings', icon: 'settings' },
];

const maxBadgeCount = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dueCount = useCaseCounts('mine').data?.follow_up_due ?? 0;

  function selectTab(name: keyof TabRoutes, index: number) {
    // A list scrolls to its top on this event when its tab is already selected.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      {tabs.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`common.tabs.${name}`);
        const badgeCount = name === 'MyCases' ? dueCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount > 0 ? t('common.tabWithDueCount', { label, dueCount }) : label}
            aria-selected={isSelected}
            onPress={() => selectTab(name, index)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <Text variant="tab" color={color} align="center" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <Text variant="tab" color="onPrimary" allowFontScaling={false}>
                  {badgeCount > maxBadgeCount ? `${maxBadgeCount}+` : badgeCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm },
  indicator: { width: 16, height: 3, borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: 1,
    left: '50%',
    minWidth: 20,
    alignItems: 'center',
    marginLeft: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
