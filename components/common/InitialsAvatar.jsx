import { View } from 'react-native';
import { useTheme, useThemedStyles } from '../../hooks/common/useTheme.js';
import { AppText } from './AppText.jsx';

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function InitialsAvatar({ name, size }) {
  const { sizes } = useTheme();
  const styles = useThemedStyles(createStyles);
  const side = size ?? sizes.chip;
  const textSize = { fontSize: side * 0.36, lineHeight: side * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, { width: side, height: side }]}>
      <AppText variant="label" color="brand" allowFontScaling={false} style={textSize}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const createStyles = ({ tones, radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.brand.tint,
    borderRadius: radii.pill,
  },
});
