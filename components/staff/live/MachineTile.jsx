import { MINUTE_MS } from '@shiftmark/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MACHINE_STATUS_STYLES } from '../../../constants/machineStatuses.js';
import { useFormatters } from '../../../hooks/common/useFormatters.js';
import { useTheme, useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useLastSeenText } from '../../../hooks/staff/live/useLastSeenText.js';
import { joinSpokenParts, joinTextParts } from '../../../utils/textParts.js';
import { AppIcon } from '../../common/AppIcon.jsx';
import { AppText } from '../../common/AppText.jsx';
import { ProgressBar } from '../../common/ProgressBar.jsx';
import { TouchSurface } from '../../common/TouchSurface.jsx';

const TEXT_VARIANTS = {
  regular: { code: 'heading', status: 'small', headline: 'caption', detail: 'small' },
  large: { code: 'figure', status: 'label', headline: 'heading', detail: 'body' },
};

function useTileHeadline({ status, elapsedMinutes, lastSeenAt, reasonLabel, operation }) {
  const { t } = useTranslation('floor');
  const { formatDuration } = useFormatters();
  const lastSeenText = useLastSeenText(lastSeenAt);
  const duration = elapsedMinutes === null ? null : formatDuration(elapsedMinutes * MINUTE_MS);

  if (status === 'offline') return lastSeenText;
  if (status === 'down') return joinTextParts([reasonLabel ?? t('unexplained'), duration]);
  if (status === 'running' && operation) return joinTextParts([operation, duration]);
  return duration ? t(`live.statusFor.${status}`, { duration }) : t(`live.statusUntimed.${status}`);
}

/** Takes the result of `toTileProps`. It reads no plant data, so other machines never render it. */
export const MachineTile = memo(function MachineTile({ isLarge, onOpen, ...tile }) {
  const { t } = useTranslation('floor');
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { machineId, code, status, workOrderNumber, goodQuantity, plannedQuantity } = tile;
  const { tone, icon } = MACHINE_STATUS_STYLES[status];
  const variants = TEXT_VARIANTS[isLarge ? 'large' : 'regular'];

  const statusText = t(`common:machineStatus.${status}`);
  const headline = useTileHeadline(tile);
  const operatorText = tile.operatorName ?? t('noOperator');
  const quantityText = workOrderNumber
    ? t('progress', { done: goodQuantity, planned: plannedQuantity })
    : t('noActiveCard');
  const progressText = joinTextParts([quantityText, workOrderNumber]);

  return (
    <TouchSurface
      label={joinSpokenParts([code, statusText, headline, operatorText, progressText])}
      onPress={() => onOpen(machineId)}
      style={[
        styles.tile,
        isLarge && styles.largeTile,
        { backgroundColor: tones[tone].tint, borderColor: tones[tone].border },
      ]}
    >
      <View style={styles.line}>
        <AppText variant={variants.code} weight="bold" style={styles.shrinkingText}>
          {code}
        </AppText>
        <View style={styles.status}>
          <AppIcon name={icon} color={tone} size={isLarge ? 16 : 12} />
          <AppText variant={variants.status} weight="semibold" color={tone}>
            {statusText}
          </AppText>
        </View>
      </View>
      <AppText
        variant={variants.headline}
        weight="semibold"
        color={status === 'down' ? 'down' : 'text'}
      >
        {headline}
      </AppText>
      <AppText variant={variants.detail} weight="regular" color="textSecondary" numberOfLines={1}>
        {operatorText}
      </AppText>
      <View style={styles.progress}>
        <ProgressBar
          onTint
          tone={tone}
          ratio={workOrderNumber ? goodQuantity / plannedQuantity : 0}
        />
        <View style={styles.line}>
          <AppText
            variant={variants.detail}
            weight={workOrderNumber ? 'semibold' : 'regular'}
            color="textSecondary"
          >
            {quantityText}
          </AppText>
          <AppText
            variant={variants.detail}
            weight="regular"
            color="textSecondary"
            numberOfLines={1}
            style={styles.shrinkingText}
          >
            {workOrderNumber}
          </AppText>
        </View>
      </View>
    </TouchSurface>
  );
});

const createStyles = ({ radii, space }) => ({
  tile: { flexGrow: 1, gap: space.xs, padding: space.md, borderRadius: radii.tile, borderWidth: 1 },
  largeTile: { paddingHorizontal: space.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  shrinkingText: { flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  progress: { gap: space.xs + 2, marginTop: 'auto', paddingTop: space.xs },
});
