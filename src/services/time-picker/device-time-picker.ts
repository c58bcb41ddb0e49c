import { Platform } from 'react-native';

import { AndroidTimePicker } from './android-time-picker';
import { IosTimePicker } from './ios-time-picker';

export const DeviceTimePicker = Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;
