import type { DateTimePickerService } from '../src/services/date-time-picker';

export const dateTimePicker: DateTimePickerService = {};
