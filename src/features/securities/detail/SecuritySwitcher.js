import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton, Row } from '@/components/ui';
import { getSecurityTitle } from '@/domain/position';
import { useServices } from '@/services/ServicesContext';
import { usePositions } from '@/store/hooks';
import { selectActivePositions } from '@/store/selectors';
import { SIZES, SPACING } from '@/theme';

/** One chip per active security, between arrows that cycle through them. */
export function SecuritySwitcher({ selectedSecurityId, onSelect }) {
  const { t } = useTranslation();
  const { triggerHaptic } = useServices();
  const positions = selectActivePositions(usePositions());
  const listRef = useRef(null);
  if (positions.length < 2) return null;

  const selectedIndex = positions.findIndex((position) => position.security.id === selectedSecurityId);

  function selectIndex(index) {
    triggerHaptic();
    onSelect(positions[index].security.id);
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }

  function selectAdjacent(offset) {
    selectIndex((selectedIndex + offset + positions.length) % positions.length);
  }

  function renderChip({ item: { security }, index }) {
    return (
      <View style={styles.chip}>
        <Chip
          label={getSecurityTitle(security)}
          isSelected={index === selectedIndex}
          onPress={() => selectIndex(index)}
        />
      </View>
    );
  }

  return (
    <Row gap={3} style={styles.switcher}>
      <IconButton
        icon="chevron-back"
        size={SIZES.chip}
        label={t('detail.previousSecurity')}
        onPress={() => selectAdjacent(-1)}
      />
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          horizontal
          data={positions}
          keyExtractor={(position) => position.security.id}
          renderItem={renderChip}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onLoad={() => listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 })}
        />
      </View>
      <IconButton
        icon="chevron-forward"
        size={SIZES.chip}
        label={t('detail.nextSecurity')}
        onPress={() => selectAdjacent(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { marginTop: -6, marginBottom: 4, paddingHorizontal: SPACING.gutter },
  list: { flex: 1, height: SIZES.touchTarget },
  chip: { height: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: 3 },
});
