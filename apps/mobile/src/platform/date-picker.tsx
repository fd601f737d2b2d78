import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { getLocalDate } from '@/services/clock';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { MIN_TARGET_SIZE } from '@/ui/tokens';
import type { DatePickerProps } from './date-picker-props';
import { getDeviceLocale } from './locale';

export function DatePicker({
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps): ReactNode {
  const colors = useColors();
  const pickerProps = {
    value: parseISO(value),
    minimumDate: parseISO(minDate),
    maximumDate: maxDate === undefined ? undefined : parseISO(maxDate),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) => onChange(getLocalDate(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.link}
        style={{ minHeight: MIN_TARGET_SIZE }}
      />
    );
  }

  const dateText = pickerProps.value.toLocaleDateString(getDeviceLocale());
  return (
    <OptionCard
      aria-label={label}
      aria-valuetext={dateText}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Row>
        <Icon icon={Calendar} />
        <Text>{dateText}</Text>
      </Row>
    </OptionCard>
  );
}
