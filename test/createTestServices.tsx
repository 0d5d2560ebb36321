import { randomUUID } from 'node:crypto';
import { TextInput, View } from 'react-native';
import { toIstanbulInstant } from '../app/utils/isoDate';
import { FakeBilling } from '../dev/FakeBilling';
import { FakeCalendar } from '../dev/FakeCalendar';
import { FakeNotifier } from '../dev/FakeNotifier';
import { MemoryStorage } from '../dev/MemoryStorage';
import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeRateSource } from './FakeRateSource';

/** Stands at 10:00 in Istanbul until a test sets `now`. */
class FakeClock {
  now: Date;

  constructor(today: string) {
    this.now = toIstanbulInstant(today, 10);
  }

  getNow = () => this.now;
}

function FakeDatePicker({ value, onChange }) {
  return <TextInput testID="date-picker" value={value} onChangeText={onChange} />;
}

/** A test reads the HTML from the element's `html` prop. */
function FakeDocumentPreview(props) {
  return <View {...props} />;
}

export function createTestServices({ today = '2027-01-10', language = 'en' } = {}) {
  const clock = new FakeClock(today);
  return {
    clock,
    storage: new MemoryStorage(),
    system: {
      getLanguageCode: () => language,
      setColorScheme: jest.fn(),
      hideSplashScreen: jest.fn(),
      openSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
      triggerHaptic: jest.fn(),
      createUuid: randomUUID,
    },
    billing: new FakeBilling(clock),
    notifier: new FakeNotifier(),
    rateSource: new FakeRateSource(),
    calendar: new FakeCalendar(),
    pdfPrinter: { printToFile: jest.fn(async () => 'file:///cache/print.pdf') },
    imageCapture: { captureView: jest.fn(async () => 'file:///cache/capture.png') },
    fileSharer: { shareFile: jest.fn(async () => undefined) },
    backupFiles: new FakeBackupFiles(),
    DatePicker: FakeDatePicker,
    DocumentPreview: FakeDocumentPreview,
  };
}
