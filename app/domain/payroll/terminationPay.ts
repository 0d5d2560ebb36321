import { getMonth, getYear, type IsoDate } from '../../utils/isoDate';
import { multiplyByPercent, multiplyByRatio } from '../kurusArithmetic';
import { calculateIncomeTax, calculatePremiums, sumPremiums } from './deductions';
import { calculatePayslipAtConstantGross } from './grossToNet';
import type { PayrollOptions } from './payslip';
import {
  type AppliedCap,
  calculateGrossSeverance,
  getNoticeWeeks,
  measureService,
  resolveSeveranceCap,
  type ServiceLength,
} from './severance';
import { getTariff, type Tariff, type TariffOverrides } from './tariff';

export const TERMINATION_REASONS = [
  'dismissal',
  'justCause',
  'retirement',
  'militaryService',
  'marriage',
  'resignation',
  'misconduct',
] as const;
export type TerminationReason = (typeof TERMINATION_REASONS)[number];

const REASONS_WITHOUT_SEVERANCE: readonly TerminationReason[] = ['resignation', 'misconduct'];
const DAYS_PER_PAYROLL_MONTH = 30;

export interface TerminationInput {
  hireDate: IsoDate;
  /** Not before `hireDate`, nor before the first tariff year. */
  terminationDate: IsoDate;
  reason: TerminationReason;
  /** The employer let the notice period run, so it owes no notice pay. */
  isNoticeGiven: boolean;
  grossKurus: number;
  /** The monthly gross value of regular benefits, such as meals, transport and bonuses. */
  benefitsKurus: number;
  unusedLeaveDays: number;
  /** Applies only when no cap is bundled for `terminationDate`. */
  typedCapKurus: number | null;
  tariffOverrides?: TariffOverrides;
}

export interface Payment {
  grossKurus: number;
  premiumsKurus: number;
  incomeTaxKurus: number;
  stampDutyKurus: number;
  netKurus: number;
}

export interface TerminationPay {
  service: ServiceLength;
  cap: AppliedCap;
  /** The gross that one year of service pays, after the cap. */
  yearlySeveranceKurus: number;
  severanceStatus: 'due' | 'underOneYear' | 'reasonExcluded';
  isCapped: boolean;
  /** A missing cap limits the severance, so the true amount can only be higher. */
  isLowerBound: boolean;
  noticeWeeks: number;
  /** Each payment is `null` when it is not owed. */
  severance: Payment | null;
  notice: Payment | null;
  unusedLeave: Payment | null;
  totalNetKurus: number;
}

function createPayment(
  { rates }: Tariff,
  grossKurus: number,
  incomeTaxKurus = 0,
  premiumsKurus = 0,
): Payment {
  const stampDutyKurus = multiplyByPercent(grossKurus, rates.stampDutyPercent);
  const netKurus = grossKurus - premiumsKurus - incomeTaxKurus - stampDutyKurus;
  return { grossKurus, premiumsKurus, incomeTaxKurus, stampDutyKurus, netKurus };
}

/** `dayCount` counts to two decimals. */
function calculateDailyPay(monthlyKurus: number, dayCount: number): number {
  return multiplyByRatio(monthlyKurus, Math.round(dayCount * 100), DAYS_PER_PAYROLL_MONTH * 100);
}

/** Assumes `grossKurus` in every month from January through the termination month. */
function calculateSalaryTaxBase({
  terminationDate,
  grossKurus,
  tariffOverrides,
}: TerminationInput) {
  const options: PayrollOptions = {
    year: getYear(terminationDate),
    isPensioner: false,
    disabilityDegree: 0,
    tariffOverrides,
  };
  return calculatePayslipAtConstantGross(options, grossKurus, getMonth(terminationDate))
    .cumulativeTaxBaseKurus;
}

function calculateUnusedLeavePay(
  { terminationDate, grossKurus, unusedLeaveDays }: TerminationInput,
  tariff: Tariff,
  priorTaxBaseKurus: number,
): Payment {
  const leaveKurus = calculateDailyPay(grossKurus, unusedLeaveDays);
  const { socialSecurityCeilingKurus } = tariff.getMinimumWage(getMonth(terminationDate));
  const premiumBaseKurus = Math.min(
    leaveKurus,
    Math.max(0, socialSecurityCeilingKurus - grossKurus),
  );
  const premiumsKurus = sumPremiums(calculatePremiums(premiumBaseKurus, tariff.rates, false));
  const taxKurus = calculateIncomeTax(
    leaveKurus - premiumsKurus,
    priorTaxBaseKurus,
    tariff.taxBrackets,
  );
  return createPayment(tariff, leaveKurus, taxKurus, premiumsKurus);
}

function getSeveranceStatus(reason: TerminationReason, service: ServiceLength) {
  if (REASONS_WITHOUT_SEVERANCE.includes(reason)) return 'reasonExcluded';
  return service.years < 1 ? 'underOneYear' : 'due';
}

export function calculateTerminationPay(input: TerminationInput): TerminationPay {
  const tariff = getTariff(getYear(input.terminationDate), input.tariffOverrides);
  const service = measureService(input.hireDate, input.terminationDate);
  const grossWithBenefitsKurus = input.grossKurus + input.benefitsKurus;

  const cap = resolveSeveranceCap(input.terminationDate, input.typedCapKurus);
  const yearlySeveranceKurus = Math.min(grossWithBenefitsKurus, cap.capKurus);
  const severanceStatus = getSeveranceStatus(input.reason, service);
  const severance =
    severanceStatus === 'due'
      ? createPayment(tariff, calculateGrossSeverance(yearlySeveranceKurus, service))
      : null;
  const isCapped = severance !== null && grossWithBenefitsKurus > cap.capKurus;

  // The tax base accumulates in this order: salary, notice pay, unused leave.
  const salaryTaxBaseKurus = calculateSalaryTaxBase(input);
  const noticeWeeks = getNoticeWeeks(service);
  const isNoticeOwed = input.reason === 'dismissal' && !input.isNoticeGiven;
  const noticeKurus = isNoticeOwed ? calculateDailyPay(grossWithBenefitsKurus, noticeWeeks * 7) : 0;
  const noticeTaxKurus = calculateIncomeTax(noticeKurus, salaryTaxBaseKurus, tariff.taxBrackets);
  const notice = isNoticeOwed ? createPayment(tariff, noticeKurus, noticeTaxKurus) : null;
  const unusedLeave =
    input.unusedLeaveDays > 0
      ? calculateUnusedLeavePay(input, tariff, salaryTaxBaseKurus + noticeKurus)
      : null;

  return {
    service,
    cap,
    yearlySeveranceKurus,
    severanceStatus,
    isCapped,
    isLowerBound: isCapped && cap.source === 'latest',
    noticeWeeks,
    severance,
    notice,
    unusedLeave,
    totalNetKurus:
      (severance?.netKurus ?? 0) + (notice?.netKurus ?? 0) + (unusedLeave?.netKurus ?? 0),
  };
}
