import type { Translation } from '../translationTypes';
import type { insights as source } from '../tr/insights';

export const insights: Translation<typeof source> = {
  titles: {
    PayPeriodSummary: 'Payday summary',
    PurchasingPower: 'Purchasing power',
    PersonalInflation: 'Personal inflation',
    MinimumWageHistory: 'Against the minimum wage',
  },
  descriptions: {
    PayPeriodSummary: 'Your pay against the dollar, euro, gold and inflation since the last payday',
    PurchasingPower: 'What your salary is really worth, from 2018 to today',
    PersonalInflation: 'Yearly inflation for your own spending',
    MinimumWageHistory: 'Your salary as a multiple of the minimum wage over the years',
  },
  noSalary: {
    title: 'Add your salary first',
    message: 'This insight is based on your net salary. One entry is enough to start.',
  },
  informational: 'For information only.',
  salaryIn: {
    lira: 'Your salary in today’s lira',
    usd: 'Your salary in dollars',
    eur: 'Your salary in euros',
    gold: 'Your salary in gold',
  },
  chart: {
    hint: 'Touch the chart to see a month’s value.',
    summary: '%{title}. %{firstMonth}: %{firstValue}. %{lastMonth}: %{lastValue}.',
    first: 'Start',
    highest: 'Highest',
    lowest: 'Lowest',
    last: 'Latest',
  },
  missingInflation: {
    title: 'This version has no inflation rate for %{month}',
    latest: 'The latest monthly inflation is %{percent} (%{month}).',
  },
  payPeriod: {
    noPaydayTitle: 'Choose your payday',
    noPaydayMessage:
      'The summary compares your last two paydays, so it needs the day on which you are paid.',
    setPayday: 'Set your payday',
    findings: {
      inflation: {
        up: 'Since the previous payday, your salary has gained %{percent} against inflation.',
        down: 'Since the previous payday, your salary has lost %{percent} against inflation.',
        flat: 'Since the previous payday, your salary has kept pace with inflation.',
      },
      usd: {
        up: 'Since the previous payday, your salary has gained %{percent} against the dollar.',
        down: 'Since the previous payday, your salary has lost %{percent} against the dollar.',
        flat: 'Since the previous payday, your salary has kept its value in dollars.',
      },
      lira: {
        up: 'Since the previous payday, your salary has risen %{percent} in lira.',
        down: 'Since the previous payday, your salary has fallen %{percent} in lira.',
        flat: 'Since the previous payday, your salary has not changed in lira.',
      },
    },
    assumedSalary: 'You have no salary recorded for %{date}, so both days use the same salary.',
    netSalary: 'Net salary',
    inflation: 'Your salary against inflation',
    monthlyInflation: 'Inflation, %{month}',
    typedInflation: 'As typed, %{month}',
    breakEven: 'Break-even salary',
    rate: 'Rate: %{rate}',
    ratesFailedTitle: 'Could not get the rates of your paydays',
    typeInflation: 'If the rate has been announced, type it below.',
    inflationField: 'Monthly inflation',
    sources: 'Sources: %{attribution}, TÜİK.',
    notificationsOff: 'Turn them on to get your summary on the evening of each payday.',
    nextSummary: 'Next summary: %{date}.',
  },
  purchasingPower: {
    measure: 'Measure',
    lira: 'Lira',
    subjects: {
      lira: 'purchasing power',
      usd: 'value in dollars',
      eur: 'value in euros',
      gold: 'value in gold',
    },
    findings: {
      up: 'Your salary’s %{subject} has risen %{percent} since %{month}.',
      down: 'Your salary’s %{subject} has fallen %{percent} since %{month}.',
      flat: 'Your salary’s %{subject} is the same as in %{month}.',
    },
    equivalentFinding: 'In %{year}, %{amount} had the same %{subject} as your salary has today.',
    equivalentsTitle: 'Today’s salary in past prices',
    yearlyEquivalentsTitle: 'Today’s salary at each year’s average prices',
    tooLittleHistory: 'Add your earlier salaries to see how your own purchasing power has changed.',
    typeInflation:
      'Unless you type the rate below, recent price rises are not counted and your purchasing power can look too high.',
    inflationField: 'Total inflation after %{month}',
    sources: {
      lira: 'Source: TÜİK’s consumer price index, up to %{month}.',
      usd: 'History: the Central Bank’s month-end selling rates, up to %{month}.',
      eur: 'History: the Central Bank’s month-end selling rates, up to %{month}.',
      gold: 'The gold history is approximate: it is derived from the monthly mean of the world price, up to %{month}.',
    },
    currentRate: 'This month: %{attribution}, %{date}.',
    noCurrentRate: 'There is no current price, so the chart ends in %{month}.',
  },
  minimumWage: {
    multiple: '%{multiple}×',
    finding:
      'Your salary went from %{firstMultiple} times the minimum wage in %{firstMonth} to %{lastMultiple} times in %{lastMonth}.',
    atMinimumWageFinding: 'In %{month}, your salary is at the minimum wage.',
    singleFinding: 'In %{month}, your salary is %{multiple} times the minimum wage.',
    tooLittleHistory:
      'Add your earlier salaries to see how this multiple has changed over the years.',
    chartTitle: 'Your salary in minimum wages',
    peakSalary: 'To match your highest multiple (%{month}), you would need %{amount} net.',
    periods: 'Net minimum wage and your multiple',
    source:
      'Your net salary is divided by the net minimum wage of the same date. The list shows each period’s latest month. Source: Official Gazette.',
  },
  personalInflation: {
    period: 'The 12 months to %{month}',
    findings: {
      up: 'Your inflation is %{points} points above the official rate.',
      down: 'Your inflation is %{points} points below the official rate.',
      flat: 'Your inflation is the same as the official rate.',
    },
    basketFinding: 'With the shares of TÜİK’s %{year} basket, prices rose %{percent} in a year.',
    official: 'Official inflation: %{percent}',
    basketTitle: 'Enter your spending for your own rate',
    basketNotice:
      'For now this is TÜİK’s basket. It differs a little from the official rate, because TÜİK renews its shares every year and this result uses the same shares for all 12 months.',
    missingMonths:
      'This version has no prices from %{month} on. The result covers the latest 12 months that it has.',
    contributors: 'Largest contributors',
    contribution: 'Share %{share} · prices %{change}',
    points: '%{points} pts',
    spending: 'Your spending',
    units: { percent: 'Shares', amount: 'Monthly amounts' },
    instructions: {
      percent: 'Enter each group’s share of your spending. The shares need not add up to 100.',
      amount:
        'Enter roughly what you spend in a month. The amounts become shares, and only the shares are kept.',
    },
    groupChange: '%{percent} in a year',
    negativeWeight: 'This cannot be negative.',
    allZero: 'Enter more than zero for at least one group.',
    invalidWeights: 'Correct the marked fields.',
    liveResult: 'Your inflation',
    saved: 'Saved. Your inflation is %{percent}.',
    reset: 'Use the official basket',
    resetDone: 'Back to the official basket',
    source: 'Source: TÜİK’s main spending groups and its %{year} basket.',
    categories: {
      food: 'Food',
      alcoholAndTobacco: 'Alcohol and tobacco',
      clothing: 'Clothing',
      housing: 'Rent and utilities',
      furnishings: 'Household goods',
      health: 'Health',
      transport: 'Transport',
      communication: 'Communication',
      recreation: 'Leisure and culture',
      education: 'Education',
      restaurants: 'Eating out and hotels',
      insurance: 'Insurance and finance',
      personalCare: 'Personal care and other',
    },
  },
};
