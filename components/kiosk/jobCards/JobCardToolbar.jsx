import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useTheme.js';
import { useKioskLock } from '../../../hooks/kiosk/useKioskLock.js';
import { AppButton } from '../../common/AppButton.jsx';
import { AppText } from '../../common/AppText.jsx';
import { ChoiceChip } from '../../common/ChoiceChip.jsx';
import { IconButton } from '../../common/IconButton.jsx';
import { SearchField } from '../../common/SearchField.jsx';

const FILTER_NAMES = ['mine', 'machine', 'allOpen'];

/** The filter chips, or the search field while it is open. `list` is from `useJobCardList`. */
export function JobCardToolbar({ list }) {
  const { t } = useTranslation('kiosk');
  const { recordActivity } = useKioskLock();
  const styles = useThemedStyles(createStyles);
  const { lists, filters, toggleFilter, searchText, setSearchText } = list;

  if (searchText !== null) {
    return (
      <View style={styles.toolbar}>
        <SearchField
          autoFocus
          disableFullscreenUI
          placeholder={t('jobCards.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
          onKeyPress={recordActivity}
          style={styles.searchField}
        />
        <AppButton
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={() => setSearchText(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.toolbar}>
      <AppText role="heading" variant="title" style={styles.title}>
        {t('jobCards.title')}
      </AppText>
      <View style={styles.filters}>
        {FILTER_NAMES.map((name) => (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={t(`jobCards.filters.${name}`, { quantity: lists[name].length })}
            selected={filters.includes(name)}
            onPress={() => toggleFilter(name)}
            style={styles.chip}
          />
        ))}
        <IconButton
          icon="search-outline"
          label={t('common:actions.search')}
          onPress={() => setSearchText('')}
          style={styles.searchButton}
        />
      </View>
    </View>
  );
}

const createStyles = ({ radii, space }) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  title: { flexGrow: 1 },
  filters: { flexDirection: 'row', flexShrink: 1, gap: space.sm },
  chip: { flexShrink: 1 },
  searchButton: { borderRadius: radii.field },
  searchField: { flex: 1 },
});
