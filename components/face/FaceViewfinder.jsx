import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';
import { FIXED_COLORS } from '../../constants/colors.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { IconChip } from '../common/IconChip.jsx';

// Both layers draw in a centred square of 100 units, as wide as the view's shorter side.
const VIEW_BOX = '0 0 100 100';
const OVAL = { cx: 50, cy: 50, rx: 29, ry: 38 };
const OVAL_PATH = [
  `M ${OVAL.cx - OVAL.rx} ${OVAL.cy}`,
  `a ${OVAL.rx} ${OVAL.ry} 0 1 0 ${2 * OVAL.rx} 0`,
  `a ${OVAL.rx} ${OVAL.ry} 0 1 0 ${-2 * OVAL.rx} 0 Z`,
].join(' ');
const SURROUND_PATH = `M -500 -500 H 600 V 600 H -500 Z ${OVAL_PATH}`;

/** What the oval shows while there is no picture. */
function OvalBackdrop({ hasSilhouette }) {
  const { tones } = useTheme();
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <ClipPath id="face-oval">
          <Ellipse {...OVAL} />
        </ClipPath>
      </Defs>
      <Ellipse {...OVAL} fill={tones.neutral.border} />
      {hasSilhouette && (
        <G clipPath="url(#face-oval)" fill={tones.neutral.chart} opacity={0.55}>
          <Ellipse cx={50} cy={44} rx={15} ry={18} />
          <Ellipse cx={50} cy={89} rx={28} ry={23} />
        </G>
      )}
    </Svg>
  );
}

function OvalMask({ surroundColor, surroundOpacity, outlineColor }) {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={SURROUND_PATH} fillRule="evenodd" fill={surroundColor} opacity={surroundOpacity} />
      <Ellipse {...OVAL} fill="none" stroke={outlineColor} strokeWidth={0.8} />
    </Svg>
  );
}

/**
 * The camera's picture behind an oval. `capture` comes from `useFaceCapture`, and `tone` colours
 * the outline. After a dark frame the surround turns white, so that the screen lights the face.
 */
export function FaceViewfinder({ capture, tone = 'brand', facing = 'front', style }) {
  const { t } = useTranslation();
  const { FacePreview } = useServices().camera;
  const { tones, isDark, sizes } = useTheme();
  const { previewProps, problem, hint, needsFillLight } = capture;

  const isLit = needsFillLight && !problem;
  const surroundColor = isDark && !isLit ? FIXED_COLORS.black : FIXED_COLORS.white;
  const hintTone = hint && hint !== 'no_face' ? 'idle' : tone;
  const outlineTone = problem ? 'neutral' : hintTone;

  return (
    <View
      accessible
      role="img"
      aria-label={t(isLit ? 'face:viewfinder.lit' : 'face:viewfinder.label')}
      style={[styles.container, { backgroundColor: surroundColor }, style]}
    >
      <OvalBackdrop hasSilhouette={!problem} />
      {previewProps && (
        <FacePreview facing={facing} style={StyleSheet.absoluteFill} {...previewProps} />
      )}
      <OvalMask
        surroundColor={surroundColor}
        surroundOpacity={isLit ? 1 : 0.82}
        outlineColor={tones[outlineTone].chart}
      />
      {problem && <IconChip icon={problem.icon} size={sizes.chip * 1.8} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
