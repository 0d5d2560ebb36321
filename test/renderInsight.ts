import { createSalaryEntry } from '../dev/sampleProfiles';
import { createTestServices } from './createTestServices';
import { createUserData, renderApp } from './renderApp';

export const CURRENT_SALARY = createSalaryEntry('2027-01-01', 7_250_000);

/** Opens a Premium screen for a buyer whose salary rose from 58,000 TRY in 2026 to 72,500 TRY. */
export function renderInsight(route, { today, rateSource = {}, ...userData } = {}) {
  const services = createTestServices({ today });
  services.billing.grantLifetime();
  Object.assign(services.rateSource, rateSource);
  const salaryEntries = [createSalaryEntry('2026-01-01', 5_800_000), CURRENT_SALARY];
  return renderApp({ services, route, userData: createUserData({ salaryEntries, ...userData }) });
}
