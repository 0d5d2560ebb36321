import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceBackupFiles } from './backupFiles/deviceBackupFiles';
import { deviceBilling } from './billing/deviceBilling';
import { deviceCalendar } from './calendar/expoCalendar';
import { deviceClock } from './clock/deviceClock';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { DeviceDocumentPreview } from './documentPreview/DeviceDocumentPreview';
import { deviceImageCapture } from './imageCapture/deviceImageCapture';
import { createDeviceNotifier } from './notifier/deviceNotifier';
import { devicePdfPrinter } from './pdf/devicePdfPrinter';
import { createCentralBankRateSource } from './rates/centralBankRateSource';
import type { Services } from './Services';
import { deviceFileSharer } from './sharing/deviceFileSharer';
import { deviceSystem } from './system/deviceSystem';

export function createDeviceServices(): Services {
  return {
    clock: deviceClock,
    storage: AsyncStorage,
    system: deviceSystem,
    billing: deviceBilling,
    notifier: createDeviceNotifier(deviceSystem),
    rateSource: createCentralBankRateSource(deviceClock),
    calendar: deviceCalendar,
    pdfPrinter: devicePdfPrinter,
    imageCapture: deviceImageCapture,
    fileSharer: deviceFileSharer,
    backupFiles: deviceBackupFiles,
    DatePicker: DeviceDatePicker,
    DocumentPreview: DeviceDocumentPreview,
  };
}
