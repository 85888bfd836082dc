import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MOTION_DURATION_MS, RADII, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { TitleBlock } from './TitleBlock';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const MIN_TOP_GAP = 48;

// The library's backdrop, background and handle have English accessibility labels; the Close button replaces them.
function Backdrop({ style, ...backdropProps }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={style}>
      <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} style={styles.backdrop} />
    </View>
  );
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function CloseButton() {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return <IconButton icon="close" label={t('common.close')} onPress={() => close()} />;
}

/**
 * A bottom sheet that is open while mounted; `onClose` must unmount it. The native Modal handles Android Back,
 * confines screen readers, and leaves nothing behind to block taps after navigation. It must hold no text field.
 */
export function Sheet({ title, subtitle, isContentDraggable = true, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onShow={Keyboard.dismiss} onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          topInset={insets.top + MIN_TOP_GAP}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}>
              <Row gap={12}>
                <TitleBlock title={title} subtitle={subtitle} />
                <CloseButton />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    margin: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryMuted,
  },
  content: { paddingTop: 4, paddingHorizontal: SPACING.gutter, gap: SPACING.cardGap },
}));
