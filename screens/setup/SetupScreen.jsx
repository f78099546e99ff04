import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.jsx';
import { QueryStateView } from '../../components/common/QueryStateView.jsx';
import { RowGroup } from '../../components/common/RowGroup.jsx';
import { ScreenLayout } from '../../components/common/ScreenLayout.jsx';
import { SectionTitle } from '../../components/common/SectionTitle.jsx';
import { FirstStepsCard } from '../../components/setup/FirstStepsCard.jsx';
import { AccountButton } from '../../components/staff/AccountButton.jsx';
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
      title={t('common:tabs.Setup')}
      subtitle={plant.name}
      headerAction={<AccountButton />}
    >
      <QueryStateView query={query}>
        {guide && <FirstStepsCard {...guide} />}
        {sections.map((section) => (
          <Fragment key={section.title}>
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
          </Fragment>
        ))}
      </QueryStateView>
    </ScreenLayout>
  );
}
