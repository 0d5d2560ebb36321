import type { ComponentType } from 'react';
import type { BackupFiles } from './backupFiles/BackupFiles';
import type { Billing } from './billing/Billing';
import type { DeviceCalendar } from './calendar/DeviceCalendar';
import type { Clock } from './clock/Clock';
import type { DatePickerProps } from './datePicker/DatePickerProps';
import type { DocumentPreviewProps } from './documentPreview/DocumentPreviewProps';
import type { ImageCapture } from './imageCapture/ImageCapture';
import type { Notifier } from './notifier/Notifier';
import type { PdfPrinter } from './pdf/PdfPrinter';
import type { RateSource } from './rates/RateSource';
import type { FileSharer } from './sharing/FileSharer';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SystemService } from './system/SystemService';

/** Everything that touches the device or the network. An entry point passes it to `App`. */
export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  system: SystemService;
  billing: Billing;
  notifier: Notifier;
  rateSource: RateSource;
  calendar: DeviceCalendar;
  pdfPrinter: PdfPrinter;
  imageCapture: ImageCapture;
  fileSharer: FileSharer;
  backupFiles: BackupFiles;
  DatePicker: ComponentType<DatePickerProps>;
  DocumentPreview: ComponentType<DocumentPreviewProps>;
}
