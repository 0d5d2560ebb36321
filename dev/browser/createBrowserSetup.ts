import './preview.css';
import { enableScreens } from 'react-native-screens';
import type { Clock } from '../../app/services/clock/Clock';
import { deviceClock } from '../../app/services/clock/deviceClock';
import { toIstanbulInstant } from '../../app/utils/isoDate';
import { createNavigationState } from '../createNavigationState';
import type { DevSetup } from '../devSetup';
import { FakeBilling } from '../FakeBilling';
import { FakeCalendar } from '../FakeCalendar';
import { FakeNotifier } from '../FakeNotifier';
import { browserBackupFiles } from './browserBackupFiles';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserDocumentPreview } from './BrowserDocumentPreview';
import { BrowserFileSharer } from './BrowserFileSharer';
import { browserImageCapture } from './browserImageCapture';
import { browserPdfPrinter } from './browserPdfPrinter';
import { createBrowserSystem } from './createBrowserSystem';
import { createPreviewStorage } from './createPreviewStorage';
import { SampleRateSource } from './SampleRateSource';

const FIXED_CLOCK_HOUR = 10;

function createClock(today: string | null): Clock {
  return today === null
    ? deviceClock
    : { getNow: () => toIstanbulInstant(today, FIXED_CLOCK_HOUR) };
}

/** Builds the stand-ins from the URL parameters that docs/architecture.md lists. */
export function createBrowserSetup(): DevSetup {
  // Detaches hidden screens, as on a phone; otherwise a keyboard could focus their controls.
  enableScreens();
  const parameters = new URLSearchParams(window.location.search);
  const clock = createClock(parameters.get('today'));
  const previewStorage = createPreviewStorage(parameters);
  const standIns = {
    billing: new FakeBilling(clock, previewStorage.storage),
    notifier: new FakeNotifier(),
    calendar: new FakeCalendar(),
    rateSource: new SampleRateSource(clock),
    fileSharer: new BrowserFileSharer(),
  };

  const controls = [...Object.values(standIns), previewStorage].flatMap(
    (standIn) => standIn.controls,
  );
  for (const control of controls) {
    const option = parameters.get(control.name);
    if (option !== null) control.apply(option);
  }

  const screen = parameters.get('screen');
  const screenParams = JSON.parse(parameters.get('params') ?? 'null') ?? undefined;
  return {
    services: {
      ...standIns,
      clock,
      storage: previewStorage.storage,
      system: createBrowserSystem(parameters.get('language') ?? 'tr'),
      pdfPrinter: browserPdfPrinter,
      imageCapture: browserImageCapture,
      backupFiles: browserBackupFiles,
      DatePicker: BrowserDatePicker,
      DocumentPreview: BrowserDocumentPreview,
    },
    controls,
    showsMenu: parameters.get('menu') !== 'off',
    initialOptions: Object.fromEntries(parameters),
    initialNavigationState:
      screen === null ? undefined : createNavigationState(screen, screenParams),
  };
}
