import BottomSheet, { BottomSheetBackdrop, BottomSheetHandle } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useDowntimeSheet } from '../../../hooks/kiosk/useDowntimeSheet.js';
import { useHardwareBackPress } from '../../../hooks/kiosk/useHardwareBackPress.js';
import { useIsPortrait } from '../../../hooks/kiosk/useIsPortrait.js';
import { useOpenDowntime } from '../../../hooks/kiosk/useOpenDowntime.js';
import { AppText } from '../../common/AppText.jsx';
import { IconButton } from '../../common/IconButton.jsx';
import { DowntimePanel } from './DowntimePanel.jsx';
import { ReasonTiles } from './ReasonTiles.jsx';

const SNAP_POINTS = ['80%'];

function SheetBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

// The library's own handle and background announce themselves to screen readers, in English.
function SheetHandle(handleProps) {
  return <BottomSheetHandle {...handleProps} accessible={false} />;
}

function SheetBackground({ style }) {
  return <View pointerEvents="none" style={style} />;
}

export function DowntimeSheet() {
  const { t } = useTranslation('kiosk');
  const insets = useSafeAreaInsets();
  const isPortrait = useIsPortrait();
  const styles = useThemedStyles(createStyles);
  const { endedDowntime, chooseReason, closeSheet } = useDowntimeSheet();
  const { downtime: openDowntime } = useOpenDowntime();
  const downtime = endedDowntime ?? openDowntime;

  useHardwareBackPress(() => {
    closeSheet();
    return true;
  });

  return (
    <BottomSheet
      // An accessible container would hide its tiles from VoiceOver.
      accessible={false}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      // A gloved tap that slides must press a tile, not drag the sheet.
      enableContentPanningGesture={false}
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={closeSheet}
    >
      <View style={[styles.content, { marginBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {endedDowntime ? t('downtime.endedTitle') : t('downtime.title')}
          </AppText>
          <IconButton
            icon="close"
            variant="filled"
            label={t('common:actions.close')}
            onPress={closeSheet}
          />
        </View>
        <View style={[styles.body, !isPortrait && styles.landscapeBody]}>
          <ReasonTiles selectedReasonId={downtime?.reason_id} onChoose={chooseReason} />
          <DowntimePanel downtime={downtime} style={!isPortrait && styles.sidePanel} />
        </View>
      </View>
    </BottomSheet>
  );
}

const createStyles = ({ colors, tones, radii, sizes, space }) => ({
  background: { backgroundColor: colors.card, borderRadius: radii.sheet },
  handle: { width: 56, height: 5, backgroundColor: tones.neutral.border },
  content: {
    flex: 1,
    gap: sizes.gap,
    paddingHorizontal: sizes.gutter + space.sm,
    paddingBottom: sizes.gutter + space.xs,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  body: { flex: 1, gap: sizes.gap + space.sm },
  landscapeBody: { flexDirection: 'row' },
  sidePanel: { width: '33%' },
});
