import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui';
import { selectSummary } from '@/store/selectors';
import { createThemedStyles, SPACING } from '@/theme';

import { useTradeHistoryItems } from '../../trades/history/useTradeHistoryItems';
import { buildGridItems } from './buildGridItems';
import { ChartTab } from './ChartTab';
import { LevelTableHeader } from './LevelRow';
import { LevelSheet } from './LevelSheet';
import { SummaryCard } from './SummaryCard';

const TAB_NAMES = ['grid', 'trades', 'chart'];
const TABS_ITEM_INDEX = 1;

function DetailTabs({ selectedTab, isCovered, onSelectTab }) {
  const { t } = useTranslation();
  const options = TAB_NAMES.map((name) => ({ value: name, label: t(`detail.tabs.${name}`) }));
  return (
    <View aria-hidden={isCovered}>
      <SegmentedControl options={options} value={selectedTab} onChange={onSelectTab} />
    </View>
  );
}

function ListItem({ item: { Component, props, gap } }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, { paddingBottom: gap }]}>
      <Component {...props} />
    </View>
  );
}

/**
 * The summary, the sticky tabs and the selected tab's content as one virtualized list.
 * An item is `{ type, key, Component, props, gap }`, where `gap` is the space below it and `key` defaults to `type`.
 */
export function DetailList({ position, viewState }) {
  const styles = useStyles();
  const { selectedTab, selectedSecurityId, tradeFilter } = viewState;
  const listRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [areTabsStuck, setAreTabsStuck] = useState(false);
  const [isLevelHeaderStuck, setIsLevelHeaderStuck] = useState(false);
  const [pressedLevel, setPressedLevel] = useState(null);
  const tradeHistory = useTradeHistoryItems(position, viewState);

  function buildTabItems() {
    if (selectedTab === 'grid') return buildGridItems(position, setPressedLevel);
    if (selectedTab === 'trades') return tradeHistory.buildItems();
    return [{ type: 'chart', Component: ChartTab, props: { position } }];
  }

  const measureSummary = ({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height + SPACING.cardGap);
  const items = [
    {
      type: 'summary',
      Component: SummaryCard,
      props: { summary: selectSummary(position), onLayout: measureSummary },
      gap: SPACING.cardGap,
    },
    {
      type: 'tabs',
      Component: DetailTabs,
      props: { selectedTab, isCovered: areTabsStuck, onSelectTab: viewState.selectTab },
      gap: SPACING.cardGap,
    },
    ...buildTabItems(),
  ];

  // New content starts at its top, directly below the tabs if they are stuck.
  useEffect(() => {
    const list = listRef.current;
    const tabsOffset = list.getLayout(TABS_ITEM_INDEX)?.y;
    if (list.getAbsoluteLastScrollOffset() > tabsOffset) list.scrollToOffset({ offset: tabsOffset, animated: false });
  }, [selectedTab, selectedSecurityId, tradeFilter]);

  // FlashList's own sticky headers replace one another, and here the level table's header sticks below the tabs.
  function handleScroll({ nativeEvent: { contentOffset } }) {
    const tabsLayout = listRef.current.getLayout(TABS_ITEM_INDEX);
    const headerIndex = items.findIndex((item) => item.type === 'levelHeader');
    setAreTabsStuck(contentOffset.y > tabsLayout.y);
    setIsLevelHeaderStuck(
      headerIndex !== -1 && contentOffset.y + tabsLayout.height > listRef.current.getLayout(headerIndex).y,
    );
  }

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key ?? item.type}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <ListItem item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // The minimum height lets the tabs stay stuck when a tab has little content.
        contentContainerStyle={{ minHeight: viewportHeight + summaryHeight, paddingBottom: SPACING.gutter }}
        onScroll={handleScroll}
        onEndReachedThreshold={2}
        onEndReached={selectedTab === 'trades' && tradeHistory.hasMoreTrades ? viewState.showMoreTrades : undefined}
      />
      {areTabsStuck && (
        <View style={[styles.item, styles.stuckItems]}>
          <DetailTabs selectedTab={selectedTab} onSelectTab={viewState.selectTab} />
          <View>{isLevelHeaderStuck && selectedTab === 'grid' && <LevelTableHeader />}</View>
        </View>
      )}
      {pressedLevel && (
        <LevelSheet
          securityId={selectedSecurityId}
          levelStat={pressedLevel}
          onShowTrades={viewState.showLevelTrades}
          onClose={() => setPressedLevel(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1 },
  item: { paddingHorizontal: SPACING.gutter },
  stuckItems: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: SPACING.cardGap,
    backgroundColor: colors.background,
  },
}));
