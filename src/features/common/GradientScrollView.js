import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderGradient } from '@/components/ui';
import { useColors } from '@/theme';

/**
 * A scroll view whose gradient `header` starts under the status bar. Once it scrolls, an opaque backdrop keeps content
 * out of the status bar, whose icons are light for as long as the header is behind them.
 */
export function GradientScrollView({ header, headerStyle, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isPastHeader, setIsPastHeader] = useState(false);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setIsScrolled(contentOffset.y > 0);
    setIsPastHeader(contentOffset.y > headerHeight - insets.top);
  }

  return (
    <>
      {isFocused && !isPastHeader && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        onScroll={handleScroll}
      >
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          <HeaderGradient style={[{ paddingTop: insets.top }, headerStyle]}>{header}</HeaderGradient>
        </View>
        {children}
      </ScrollView>
      {isScrolled && (
        <View style={[styles.backdrop, { height: insets.top, backgroundColor: colors.background }]}>
          {!isPastHeader && <HeaderGradient style={{ height: headerHeight }} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
});
