import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { RowGroup } from '../common/RowGroup.jsx';

/** Asks how an ambiguous value is meant, showing what each answer makes of it. */
export function ImportQuestionCard({ question, disabled, onAnswer }) {
  const { t } = useTranslation('import');
  const { formatDate } = useFormatters();
  const { option, row_number: row, value, choices } = question;
  const formatReading = (reading) =>
    option === 'date_order' ? formatDate(reading, 'long') : String(reading);

  return (
    <Card tone="brand">
      <AppText role="heading" variant="heading">
        {t(`questions.${option}.title`)}
      </AppText>
      <AppText color="textSecondary">{t(`questions.${option}.message`, { row, value })}</AppText>
      <RowGroup>
        {choices.map(({ answer, reading }) => (
          <ListRow
            key={answer}
            title={formatReading(reading)}
            subtitle={t(`answers.${answer}`)}
            disabled={disabled}
            onPress={() => onAnswer(option, answer)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
