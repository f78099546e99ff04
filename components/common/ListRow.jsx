import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/common/useTheme.js';
import { joinSpokenParts } from '../../utils/textParts.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { IconChip } from './IconChip.jsx';
import { TonePill } from './TonePill.jsx';
import { TouchSurface } from './TouchSurface.jsx';

/**
 * A row for `RowGroup` or `GroupedRow`: an `icon` chip (or any `leading` node), a title, a subtitle
 * and a `trailing` node or a `pill`. `pill` holds the props of a `TonePill`, whose label a screen
 * reader also says. With `onPress` it is a button, with a chevron unless either of those is given.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  pill,
  onPress,
  ...surfaceProps
}) {
  const styles = useThemedStyles(createStyles);
  const hasChevron = onPress && !pill;
  const chevron = hasChevron ? (
    <AppIcon name="chevron-forward" size={18} color="textMuted" />
  ) : null;
  const content = (
    <>
      {icon ? <IconChip icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="label" color={tone === 'down' ? 'down' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {pill && <TonePill style={styles.pill} {...pill} />}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = joinSpokenParts([title, subtitle, pill?.label]);
  return (
    <TouchSurface label={label} onPress={onPress} style={styles.row} {...surfaceProps}>
      {content}
    </TouchSurface>
  );
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1 },
  pill: { alignSelf: 'center', maxWidth: '40%' },
});
