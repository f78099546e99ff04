import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/common/ListRow.jsx';
import { QueryStateView } from '../../components/common/QueryStateView.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { SectionTitle } from '../../components/common/SectionTitle.jsx';
import { FirstStepsCard } from '../../components/setup/FirstStepsCard.jsx';
import { AccountButton } from '../../components/staff/AccountButton.jsx';
import { SPACE } from '../../constants/theme.js';
import { useFirstSteps } from '../../hooks/setup/useFirstSteps.js';
import { useSetupSections } from '../../hooks/setup/useSetupSections.js';
import { usePlantData } from '../../hooks/staff/usePlantData.js';

export function SetupScreen({ navigation }) {
  const { t } = useTranslation('setup');
  const { plant } = usePlantData();
  const { query, guide } = useFirstSteps();
  const sections = useSetupSections();

  return (
    <ScreenLayout
      isTab
      maxWidth={1200}
      title={t('common:tabs.Setup')}
      subtitle={plant.name}
      headerAction={<AccountButton />}
    >
      <QueryStateView query={query}>
        {guide && <FirstStepsCard {...guide} />}
        <View style={styles.sections}>
          {sections.map((section) => (
            <View key={section.title} style={styles.section}>
              <SectionTitle title={section.title} />
              <RowGroup>
                {section.rows.map(({ routeName, ...rowProps }) => (
                  <ListRow
                    key={routeName}
                    onPress={() => navigation.navigate(routeName)}
                    {...rowProps}
                  />
                ))}
              </RowGroup>
            </View>
          ))}
        </View>
      </QueryStateView>
    </ScreenLayout>
  );
}

// Sections wrap: one column on a phone, two or three on a tablet.
const styles = StyleSheet.create({
  sections: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  section: { flexBasis: 320, flexGrow: 1, flexShrink: 1, gap: SPACE.md },
});
