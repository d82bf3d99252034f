import type { ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { layoutStyles, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { Layer } from './Layer';

interface TopTabsProps<Key extends string> {
  tabs: { key: Key; title: string }[];
  activeKey: Key;
  onChange: (key: Key) => void;
  renderTab: (key: Key) => ReactNode;
}

/** Swipeable tabs. Each is rendered when it is first opened. */
export function TopTabs<Key extends string>({
  tabs,
  activeKey,
  onChange,
  renderTab,
}: TopTabsProps<Key>) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const tabWidth = width / tabs.length;

  return (
    <TabView
      lazy
      initialLayout={{ width }}
      navigationState={{ index: tabs.findIndex(({ key }) => key === activeKey), routes: tabs }}
      onIndexChange={(index) => onChange(tabs[index]?.key ?? activeKey)}
      renderScene={({ route }) => (
        <Layer isActive={route.key === activeKey} staysVisible>
          {renderTab(route.key)}
        </Layer>
      )}
      renderTabBar={({ position }) => (
        <View style={styles.bar}>
          <Row role="tablist">
            {tabs.map(({ key, title }) => (
              <Touchable
                key={key}
                role="tab"
                label={title}
                aria-selected={key === activeKey}
                onPress={() => onChange(key)}
                style={layoutStyles.fill}
              >
                <Text
                  variant="label"
                  color={key === activeKey ? 'text' : 'muted'}
                  isCentered
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {title}
                </Text>
              </Touchable>
            ))}
          </Row>
          <Animated.View
            style={[
              styles.indicator,
              {
                width: tabWidth,
                transform: [{ translateX: Animated.multiply(position, tabWidth) }],
              },
            ]}
          />
        </View>
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.line },
  indicator: { position: 'absolute', bottom: -1, height: 2, backgroundColor: colors.accent },
}));
