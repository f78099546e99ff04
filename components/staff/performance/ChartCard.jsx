import { View } from 'react-native';
import { AppText } from '../../common/AppText.jsx';
import { Card } from '../../common/Card.jsx';

export function ChartCard({ title, caption, children }) {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
