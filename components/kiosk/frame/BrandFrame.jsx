import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useIsPortrait } from '../../../hooks/kiosk/useIsPortrait.js';
import { selectPlant } from '../../../redux/kiosk/index.js';
import { AppText } from '../../common/AppText.jsx';
import { BrandLogo } from '../../common/BrandLogo.jsx';
import { LanguageButton } from '../idle/LanguageButton.jsx';
import { KioskFrame } from './KioskFrame.jsx';

/** The page of a screen that anyone can see. */
export function BrandFrame({ children }) {
  const isPortrait = useIsPortrait();
  const plant = useSelector(selectPlant);
  const heading = (
    <>
      <BrandLogo showName={!isPortrait} />
      <AppText color="textMuted" numberOfLines={1} style={styles.plantName}>
        {plant?.name}
      </AppText>
    </>
  );
  return (
    <KioskFrame headerStart={heading} headerEnd={<LanguageButton />}>
      {children}
    </KioskFrame>
  );
}

const styles = StyleSheet.create({ plantName: { flexShrink: 1 } });
