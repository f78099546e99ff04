import { splitIntoChunks } from '@shiftmark/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_FONT_SCALE } from '../../../constants/typography.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { selectActiveReasons } from '../../../redux/kiosk/index.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { EmptyState } from '../../common/EmptyState.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';
import { TileRow } from '../TileGrid.jsx';

const COLUMN_COUNT = 3;
const MAX_LARGE_TILE_COUNT = 6;

function ReasonTile({ reason, isSelected, isLarge, onPress }) {
  const { t } = useTranslation('kiosk');
  const { sizes, text } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'down' : 'text';
  // Two lines high, so that the icons of a row align whatever their labels are.
  const largeLabelHeight = 2 * text.heading.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <TouchSurface
      role="radio"
      label={reason.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <AppIcon
        name={reason.icon ?? 'pricetag-outline'}
        color={color}
        size={sizes.icon * (isLarge ? 2 : 1.3)}
      />
      <View style={isLarge && { minHeight: largeLabelHeight }}>
        <AppText variant={isLarge ? 'heading' : 'label'} color={color} centered numberOfLines={3}>
          {reason.label}
        </AppText>
        {reason.planned && (
          <AppText variant="small" color="textSecondary" centered>
            {t('downtime.planned')}
          </AppText>
        )}
      </View>
    </TouchSurface>
  );
}

/** The downtime reasons. A few tiles fill the sheet, and many scroll. */
export function ReasonTiles({ selectedReasonId, onChoose }) {
  const { t } = useTranslation('kiosk');
  const styles = useThemedStyles(createStyles);
  const reasons = useSelector((state) => selectActiveReasons(state, 'downtime'));

  const renderTile = (reason) => (
    <ReasonTile
      reason={reason}
      isSelected={reason.id === selectedReasonId}
      isLarge={reasons.length <= MAX_LARGE_TILE_COUNT}
      onPress={() => onChoose(reason.id)}
    />
  );

  return (
    <ScrollView persistentScrollbar style={styles.scrollView} contentContainerStyle={styles.grid}>
      {splitIntoChunks(reasons, COLUMN_COUNT).map((rowReasons) => (
        <TileRow
          key={rowReasons[0].id}
          records={rowReasons}
          columnCount={COLUMN_COUNT}
          renderTile={renderTile}
          style={styles.row}
        />
      ))}
      {reasons.length === 0 && (
        <EmptyState
          icon="pricetags-outline"
          title={t('downtime.noReasons.title')}
          message={t('downtime.noReasons.message')}
        />
      )}
    </ScrollView>
  );
}

const createStyles = ({ colors, tones, radii, sizes, space }) => ({
  scrollView: { flex: 1 },
  grid: { flexGrow: 1, gap: sizes.gap },
  row: { flexGrow: 1, minHeight: sizes.control * 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingTop: space.lg,
    backgroundColor: colors.fill,
    borderColor: colors.fill,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  selected: { backgroundColor: tones.down.tint, borderColor: tones.down.text },
});
