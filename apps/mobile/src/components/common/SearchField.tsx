import { useIntl } from '@/hooks/common/useIntl';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { formatMessage } = useIntl();
  return (
    <TextField
      isLabelHidden
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={formatMessage({ id: 'common.search.clear', defaultMessage: 'Clear search' })}
            color="mutedText"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
