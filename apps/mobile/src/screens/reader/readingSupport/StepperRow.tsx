import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';

interface StepperRowProps {
  icon: IconName;
  label: string;
  increaseLabel: string;
  decreaseLabel: string;
  /** In ascending order. */
  options: number[];
  value: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function StepperRow(props: StepperRowProps) {
  const { formatNumber } = useIntl();
  const { icon, label, options, value, formatValue = formatNumber, onChange } = props;

  function renderButton(direction: 1 | -1) {
    const nextValue = options[options.indexOf(value) + direction];
    return (
      <IconButton
        icon={direction === 1 ? 'add-circle-outline' : 'remove-circle-outline'}
        label={direction === 1 ? props.increaseLabel : props.decreaseLabel}
        color="primary"
        accessibilityValue={{ text: formatValue(value) }}
        disabled={nextValue === undefined}
        onPress={() => nextValue !== undefined && onChange(nextValue)}
      />
    );
  }

  const stepper = (
    <View style={styles.stepper}>
      {renderButton(-1)}
      <Text variant="bodyStrong" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      {renderButton(1)}
    </View>
  );
  return <SettingsRow icon={icon} label={label} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -4, marginEnd: -8 },
  value: { minWidth: 48 },
});
