import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../common/EmptyState.jsx';

/** Says why the list is empty and what to do. `list` is from `useJobCardList`. */
export function NoJobCards({ list }) {
  const { t } = useTranslation('kiosk');

  function getContent() {
    if (list.searchText) {
      return {
        icon: 'search-outline',
        title: t('common:noMatches'),
        message: t('jobCards.noMatchesMessage'),
      };
    }
    if (list.lists.allOpen.length === 0) {
      return { title: t('jobCards.noneOpen.title'), message: t('jobCards.noneOpen.message') };
    }
    return {
      title: t('jobCards.noneFiltered.title'),
      message: t('jobCards.noneFiltered.message'),
      action: {
        label: t('jobCards.noneFiltered.action'),
        onPress: () => list.toggleFilter('allOpen'),
      },
    };
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon="albums-outline" {...getContent()} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
