import { z } from 'zod';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { parseJson } from './parseJson';
import { savedCalendarEventSchema } from './schemas/leaveSchemas';
import { entitlementSchema } from './schemas/premiumSchemas';
import { rateSnapshotSchema } from './schemas/salarySchemas';
import { instantSchema } from './schemas/valueSchemas';

/**
 * Data that belongs to this phone and stays out of backups, one storage key per field. The user
 * typed none of it, so an unreadable value falls back to empty without the recovery screen.
 */
const deviceDataSchema = z.object({
  rateSnapshot: rateSnapshotSchema.nullable().catch(null),
  entitlement: entitlementSchema.nullable().catch(null),
  calendarEvents: z.array(savedCalendarEventSchema).catch([]),
  lastExportedAt: instantSchema.nullable().catch(null),
});

export type DeviceData = z.infer<typeof deviceDataSchema>;

export const DEVICE_DATA_FIELDS = deviceDataSchema.keyof().options;

export const INITIAL_DEVICE_DATA: DeviceData = deviceDataSchema.parse({});

export function getDeviceDataKey(field: keyof DeviceData): string {
  return `arife.${field}`;
}

export async function loadDeviceData(storage: KeyValueStorage): Promise<DeviceData> {
  const entries = await Promise.all(
    DEVICE_DATA_FIELDS.map(async (field) => {
      const text = await storage.getItem(getDeviceDataKey(field)).catch(() => null);
      return [field, text === null ? null : parseJson(text)];
    }),
  );
  return deviceDataSchema.parse(Object.fromEntries(entries));
}
