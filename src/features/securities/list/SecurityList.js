import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipScroller, MessageView, TextField } from '@/components/ui';
import { toHalfWidth } from '@/domain/input/toHalfWidth';
import { selectActivePositions, selectArchivedPositions, selectFundsTotals } from '@/store/selectors';
import { SPACING } from '@/theme';

import { SwipeableSecurity } from './SwipeableSecurity';
import { TotalProfitCard } from './TotalProfitCard';

function normalizeSearchText(text) {
  return toHalfWidth(text).trim().toLowerCase();
}

function searchPositions(positions, query) {
  const searchText = normalizeSearchText(query ?? '');
  if (searchText === '') return positions;
  return positions.filter(({ security }) =>
    normalizeSearchText(`${security.code} ${security.name}`).includes(searchText),
  );
}

function renderPosition({ item }) {
  // The key resets the swipe offset when the list recycles a row for another security.
  return <SwipeableSecurity key={item.security.id} position={item} />;
}

/** `query` is null while the search field is closed. */
export function SecurityList({ positions, query, onChangeQuery }) {
  const { t } = useTranslation();
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const hasActive = selectActivePositions(positions).length > 0;
  const hasArchived = selectArchivedPositions(positions).length > 0;
  if (isArchiveShown && !hasArchived) setIsArchiveShown(false);
  const activePositions = searchPositions(selectActivePositions(positions), query);
  const archivedPositions = searchPositions(selectArchivedPositions(positions), query);

  const header = (
    <View style={[styles.header, !hasArchived && styles.headerWithoutChips]}>
      {query === null && hasActive && <TotalProfitCard totals={selectFundsTotals(positions)} />}
      {hasArchived && (
        <ChipScroller>
          <Chip
            label={t('securities.activeFilter', { number: activePositions.length })}
            isSelected={!isArchiveShown}
            onPress={() => setIsArchiveShown(false)}
          />
          <Chip
            label={t('securities.archivedFilter', { number: archivedPositions.length })}
            isSelected={isArchiveShown}
            onPress={() => setIsArchiveShown(true)}
          />
        </ChipScroller>
      )}
    </View>
  );

  const emptyView = query ? (
    <MessageView
      icon="search-outline"
      title={t('securities.noMatchTitle')}
      message={t('securities.noMatchMessage', { query })}
    >
      <Button label={t('securities.clearSearch')} onPress={() => onChangeQuery('')} />
    </MessageView>
  ) : (
    <MessageView
      icon="archive-outline"
      title={t('securities.allArchivedTitle')}
      message={t('securities.allArchivedMessage')}
    >
      <Button label={t('securities.showArchived')} onPress={() => setIsArchiveShown(true)} />
    </MessageView>
  );

  return (
    <>
      {query !== null && (
        <View style={styles.search}>
          <TextField
            label={t('securities.searchHint')}
            isLabelHidden
            isFreeText
            placeholder={t('securities.searchHint')}
            autoFocus
            autoCapitalize="none"
            enterKeyHint="search"
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
      )}
      <FlashList
        data={isArchiveShown ? archivedPositions : activePositions}
        keyExtractor={(position) => position.security.id}
        renderItem={renderPosition}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingBottom: 2 },
  header: { paddingHorizontal: SPACING.gutter, paddingBottom: 4, gap: 4 },
  headerWithoutChips: { paddingBottom: SPACING.cardGap },
  list: { paddingBottom: 6 },
});
