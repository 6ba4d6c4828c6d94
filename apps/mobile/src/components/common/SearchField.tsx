import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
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
            label="Clear search"
            color="mutedText"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
