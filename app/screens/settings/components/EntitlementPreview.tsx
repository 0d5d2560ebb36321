import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { countServiceYears, getAccrual } from '../../../domain/leave/leaveEntitlement';
import {
  type EmploymentDates,
  findEmploymentDateError,
} from '../../../domain/profile/employmentDates';
import { PreviewCard } from './PreviewCard';

/** Shows the annual leave that the dates give. Renders nothing without a valid hire date. */
export function EntitlementPreview({ hireDate, birthDate }: EmploymentDates) {
  const { t, formatDate, formatNumber } = useLocalizer();
  const today = useToday();
  const contractualLeaveDays = useUserData(
    (userData) => userData.employerPolicy.contractualLeaveDays,
  );
  // Saving another hire date clears the earlier contracts.
  const earlierContracts = useUserData(({ profile, leaveTracking }) =>
    profile.hireDate === hireDate ? leaveTracking.earlierContracts : undefined,
  );
  if (hireDate === null || findEmploymentDateError({ hireDate, birthDate }, today)) return null;

  const employment = { hireDate, birthDate, contractualLeaveDays, earlierContracts };
  const serviceYears = countServiceYears(hireDate, today);
  const nextAccrual = getAccrual(employment, serviceYears + 1);
  const isFirstYear = serviceYears === 0;
  const { days } = isFirstYear ? nextAccrual : getAccrual(employment, serviceYears);
  return (
    <PreviewCard
      label={t(isFirstYear ? 'settings.dates.firstEntitlement' : 'settings.dates.entitlement')}
      value={formatNumber(days)}
      unit={t('settings.dates.dayUnit')}
      detail={t(isFirstYear ? 'settings.dates.firstAccrual' : 'settings.dates.nextAccrual', {
        date: formatDate(nextAccrual.date),
      })}
    />
  );
}
