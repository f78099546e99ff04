import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { RowGroup } from '../common/RowGroup.jsx';

const BENEFITS = [
  { name: 'status', icon: 'pulse-outline' },
  { name: 'stops', icon: 'timer-outline' },
  { name: 'counts', icon: 'layers-outline' },
];

/** What signals give, for a machine that has no key. */
export function SignalIntroduction() {
  const { t } = useTranslation('signals');
  return (
    <>
      <EmptyState icon="radio-outline" title={t('intro.title')} message={t('intro.message')} />
      <RowGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`benefits.${name}.title`)}
            subtitle={t(`benefits.${name}.hint`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
