import {createRequiredContext} from '@shared/utils/createRequiredContext';
import type {Device} from './Device';

export const [DeviceProvider, useDevice] =
  createRequiredContext<Device>('DeviceProvider');
