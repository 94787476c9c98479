import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/use-theme';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Four labels cannot share a phone's width at 200%. iOS shows them enlarged on a long press.
const MAX_LABEL_SCALE = 1.15;

const TABS = {
  index: { labelKey: 'common.tabs.home', icon: 'shield-checkmark' },
  messages: { labelKey: 'common.tabs.messages', icon: 'mail' },
  sharing: { labelKey: 'common.tabs.sharing', icon: 'people' },
  shared: { labelKey: 'common.tabs.shared', icon: 'albums' },
};

/** Gives each tab the width of its label, since equal widths would truncate the last one. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border },
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left + spacing.tiny,
          paddingRight: insets.right + spacing.tiny,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { labelKey, icon } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'supporting';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => selectTab(route)}
            style={[styles.tab, index === state.routes.length - 1 && styles.wrappingTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={26} />
            <AppText
              variant="badge"
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.target,
    minHeight: sizes.control,
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
    paddingTop: spacing.small,
    paddingBottom: spacing.tiny,
  },
  wrappingTab: { flexShrink: 1 },
});
