import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';

import { CountBadge } from '@/components/common/CountBadge';
import { Icon } from '@/components/common/Icon';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, radii, spacing } from '@/theme';

import type { TabRoutes } from './routes';

const RAIL_WIDTH = 96;
// A phone in landscape has room for the five tabs only.
const MIN_HEIGHT_FOR_LOGO = 500;

const TAB_ICONS = {
  Desk: 'home',
  Library: 'library',
  Classroom: 'people',
  Agenda: 'calendar',
  Profile: 'person',
} as const satisfies Record<keyof TabRoutes, string>;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }) {
  const styles = useStyles();
  const hasLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO && isRail;
  const barStyle = isRail
    ? [
        styles.rail,
        { width: RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top },
      ]
    : [
        styles.bottomBar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];
  return (
    <View style={barStyle}>
      {hasLogo && (
        <View style={styles.logo}>
          <Logo size={44} />
        </View>
      )}
      <View role="tablist" style={!isRail && styles.bottomTabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          return (
            <TabButton
              key={route.key}
              label={options?.title ?? route.name}
              icon={TAB_ICONS[route.name as keyof TabRoutes]}
              badgeCount={Number(options?.tabBarBadge ?? 0)}
              isSelected={index === state.index}
              isRail={isRail}
              onPress={() => navigation.navigate(route.name, route.params)}
            />
          );
        })}
      </View>
    </View>
  );
}

interface TabButtonProps {
  label: string;
  icon: (typeof TAB_ICONS)[keyof TabRoutes];
  badgeCount: number;
  isSelected: boolean;
  isRail: boolean;
  onPress: () => void;
}

function TabButton({ label, icon, badgeCount, isSelected, isRail, onPress }: TabButtonProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'mutedText';
  return (
    <Touchable
      role="tab"
      aria-label={
        badgeCount > 0
          ? formatMessage(
              { id: 'common.tab.unread', defaultMessage: '{label}, {count, number} unread' },
              { label, count: badgeCount },
            )
          : label
      }
      aria-selected={isSelected}
      style={[styles.tab, !isRail && styles.bottomTab]}
      onPress={onPress}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  rail: { borderEndWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  bottomBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  logo: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.md },
  bottomTabs: { flexDirection: 'row' },
  tab: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  bottomTab: { flex: 1 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: -4, start: 34, flexDirection: 'row' },
}));
