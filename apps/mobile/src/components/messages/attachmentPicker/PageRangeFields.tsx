import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/common/TextField';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';

import type { PageRangeValues } from './linkBookPages';

interface PageRangeFieldsProps {
  values: PageRangeValues;
  onChange: (values: PageRangeValues) => void;
}

export function PageRangeFields({ values, onChange }: PageRangeFieldsProps) {
  const { formatMessage } = useIntl();
  return (
    <View style={styles.row}>
      <TextField
        label={formatMessage({ id: 'messages.bookPages.firstPage', defaultMessage: 'From page' })}
        autoCapitalize="none"
        value={values.firstLabel}
        containerStyle={styles.field}
        onChangeText={(firstLabel) => onChange({ ...values, firstLabel })}
      />
      <TextField
        label={formatMessage({ id: 'messages.bookPages.lastPage', defaultMessage: 'To page' })}
        autoCapitalize="none"
        value={values.lastLabel}
        containerStyle={styles.field}
        onChangeText={(lastLabel) => onChange({ ...values, lastLabel })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  field: { flex: 1 },
});
